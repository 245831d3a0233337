- lemma: valeur
  category: n.f.
  etymology: Du latin valor.
  senses:
    - definition: Ce qu'un bien peut rapporter si on le vend.
      example: La valeur de la maison a doublé.
      synonyms: [prix, cote]
    - definition: Ce qui rend une personne ou une chose digne d'estime.
      example: Chacun reconnaît la valeur de son travail.
      synonyms: [qualité, mérite, intérêt, importance]
      antonyms: [médiocrité]
    - definition: Ce que l'on tient pour bon et qui guide la conduite.
      example: Nous partageons les mêmes valeurs.
      synonyms: [principe, idéal, conviction]
    - definition: Mesure d'une grandeur variable.
      example: Calculez la valeur de l'angle.
      synonyms: [mesure]
- lemma: valoir
  category: v.
  etymology: Du latin valere, « être fort ».
  senses:
    - definition: Être estimé à tel prix.
      example: Ce vélo vaut mille euros.
      synonyms: [coûter]
    - definition: Être du même niveau que.
      example: Rien ne vaut un bon bain.
      synonyms: [égaler]
    - definition: Être digne de.
      example: Ce musée vaut le détour.
      synonyms: [mériter, justifier]
    - definition: Faire obtenir.
      example: Ce rôle lui a valu bien des éloges.
      synonyms: [attirer, procurer, rapporter]
    - definition: Avec « mieux », être préférable.
      example: Il vaut mieux partir tôt.
- lemma: van
  category: n.m.
  senses:
    - definition: Petit véhicule utilitaire, aménagé pour des passagers ou pour le voyage.
      example: Ils parcourent l'Écosse en van.
      synonyms: [fourgon, camionnette, minibus]
    - definition: Voiture fermée qui sert au transport des chevaux.
      example: La jument refuse de monter dans le van.
    - definition: Panier plat qui servait à séparer le grain de la balle.
      example: Le paysan secoue le blé dans son van.
- lemma: varier
  category: v.
  etymology: Du latin variare.
  senses:
    - definition: Ne pas rester le même selon les moments ou les cas.
      example: Les prix varient selon la saison.
      synonyms: [changer, fluctuer, différer, évoluer]
    - definition: Rendre moins uniforme.
      example: Variez votre alimentation.
      synonyms: [diversifier]
      antonyms: [uniformiser]
- lemma: vaste
  category: adj.
  etymology: Du latin vastus.
  senses:
    - definition: D'une grande étendue.
      example: Ils occupent un vaste appartement.
      synonyms: [spacieux, grand, immense]
      antonyms: [exigu, étroit]
    - definition: D'une grande portée.
      example: Elle a lancé un vaste projet.
      synonyms: [ample, ambitieux, considérable]
      antonyms: [modeste]
- lemma: véhicule
  category: n.m.
  etymology: Du latin vehiculum, de vehere, « transporter ».
  senses:
    - definition: Engin qui sert à transporter des personnes ou des marchandises.
      example: Garez votre véhicule dans la cour.
      synonyms: [voiture, automobile, engin]
    - definition: Ce qui sert à transmettre.
      example: La langue est le véhicule de la pensée.
      synonyms: [vecteur, support, instrument]
  analogies:
    à moteur: [voiture, camion, autocar, moto, tracteur, fourgon]
    sans moteur: [vélo, charrette, traîneau, calèche, remorque]
- lemma: veiller
  category: v.
  etymology: Du latin vigilare.
  senses:
    - definition: Faire attention à, prendre soin de.
      example: Veillez à bien fermer la porte.
      synonyms: [penser, songer, s'appliquer]
      antonyms: [négliger]
    - definition: Rester sans dormir le soir ou la nuit.
      example: Nous avons veillé jusqu'à deux heures.
      antonyms: [dormir]
    - definition: Passer la nuit auprès d'un malade ou d'un mort.
      example: Elle veille son père.
      synonyms: [garder]
- lemma: vélo
  category: n.m.
  etymology: Abréviation de vélocipède.
  senses:
    - definition: Engin à deux roues que l'on fait avancer en pédalant.
      example: Elle a acheté un vélo neuf.
      synonyms: [bicyclette, bécane (fam.), biclou (fam.)]
    - definition: Sport pratiqué avec cet engin.
      example: Il fait du vélo le dimanche.
      synonyms: [cyclisme]
  analogies:
    parties: [cadre, guidon, selle, pédale, chaîne, dérailleur, frein]
    course: [peloton, étape, sprint, échappée, maillot, vélodrome]
- lemma: vendre
  category: v.
  etymology: Du latin vendere.
  senses:
    - definition: Céder contre de l'argent.
      example: Ils ont vendu leur stock.
      synonyms: [céder, écouler, liquider]
      antonyms: [acheter]
    - definition: Livrer quelqu'un par intérêt.
      example: Il a vendu ses complices.
      synonyms: [trahir, dénoncer, livrer, balancer (fam.)]
  analogies:
    métiers: [marchand, commerçant, grossiste, détaillant, camelot]
    lieux: [magasin, boutique, marché, foire, brocante]
- lemma: vendredi
  category: n.m.
  etymology: Du latin Veneris dies, « jour de Vénus ».
  senses:
    - definition: Cinquième jour de la semaine, lendemain du jeudi.
      example: Nous partirons vendredi soir.
- lemma: vendu
  category: adj.
  senses:
    - definition: Qui a trouvé un acheteur.
      example: Une pastille rouge signale les tableaux vendus.
      antonyms: [invendu]
    - definition: Qui s'est laissé acheter au mépris de son devoir.
      labels: [péjoratif]
      example: Il dénonce des juges vendus.
      synonyms: [corrompu, vénal, véreux]
      antonyms: [intègre]
- lemma: venir
  category: v.
  etymology: Du latin venire.
  senses:
    - definition: Se déplacer vers le lieu où se trouve celui qui parle ou à qui l'on parle.
      example: Elle viendra demain.
      synonyms: [arriver, passer, se présenter]
      antonyms: [partir]
    - definition: Avoir pour origine ou pour cause.
      example: Ce mot vient du grec.
      synonyms: [provenir, dériver, descendre]
    - definition: Se produire, apparaître.
      example: Le succès est venu tard.
      synonyms: [arriver, survenir]
    - definition: Suivi de « de » et d'un infinitif, exprime le passé récent.
      example: Il vient de sortir.
- lemma: vent
  category: n.m.
  etymology: Du latin ventus.
  senses:
    - definition: Déplacement naturel de l'air.
      example: Le vent agite les feuilles.
      synonyms: [brise, souffle, bise]
    - definition: Paroles sans valeur.
      labels: [figuré]
      example: Ses promesses ne sont que du vent.
      synonyms: [bluff, esbroufe (fam.)]
  analogies:
    selon la force: [zéphyr, brise, rafale, bourrasque, tempête, ouragan]
    selon la région: [mistral, tramontane, sirocco, alizé, mousson]
    objets: [girouette, éolienne, moulin, voile, cerf-volant]
- lemma: vente
  category: n.f.
  senses:
    - definition: Échange d'un bien contre de l'argent.
      example: La vente du terrain est conclue.
      synonyms: [cession]
      antonyms: [achat]
    - definition: Activité qui consiste à écouler des marchandises.
      example: La vente d'alcool est réglementée.
      synonyms: [commerce, commercialisation, distribution]
  analogies:
    formes: [enchère, solde, braderie, liquidation, démarchage]
    transaction: [prix, devis, facture, acompte, livraison, garantie]
- lemma: vérifier
  category: v.
  etymology: Du latin verificare, de verus, « vrai ».
  senses:
    - definition: S'assurer qu'une chose est exacte ou en bon état.
      example: Vérifiez les freins avant de partir.
      synonyms: [contrôler, examiner, inspecter, tester]
    - definition: Se révéler juste.
      labels: [pronominal]
      example: Mes craintes se sont vérifiées.
      synonyms: [se confirmer, se réaliser]
- lemma: véritable
  category: adj.
  senses:
    - definition: Qui est bien ce qu'il paraît ou ce qu'on dit.
      example: On ignore son véritable nom.
      synonyms: [vrai, réel, authentique]
      antonyms: [faux]
    - definition: Souligne la justesse d'une image ou d'un mot fort.
      example: Ce quartier est un véritable labyrinthe.
      synonyms: [vrai]
- lemma: vérité
  category: n.f.
  etymology: Du latin veritas.
  senses:
    - definition: Ce qui est conforme aux faits, par opposition à l'erreur et au mensonge.
      example: Il refuse de voir la vérité.
      synonyms: [réalité, évidence]
      antonyms: [mensonge, erreur]
    - definition: Idée tenue pour incontestable.
      example: C'est une vérité admise par tous.
      synonyms: [certitude, principe, axiome]
    - definition: Qualité de ce qui donne l'impression du réel.
      example: Ce portrait frappe par sa vérité.
      synonyms: [justesse, authenticité, naturel, réalisme]
      antonyms: [fausseté]
- lemma: verre
  category: n.m.
  etymology: Du latin vitrum.
  senses:
    - definition: Matière dure, cassante et transparente, obtenue en fondant du sable.
      example: La porte est en verre.
    - definition: Récipient dans lequel on boit ; son contenu.
      example: Remplis mon verre.
      synonyms: [gobelet, coupe, godet]
    - definition: Lentille qui corrige la vue.
      example: Un verre de mes lunettes est rayé.
  analogies:
    pour boire: [flûte, chope, coupe, timbale, ballon]
    objets: [vitre, vitrail, miroir, bouteille, bocal, ampoule]
- lemma: verser
  category: v.
  etymology: Du latin versare, « tourner, retourner ».
  senses:
    - definition: Faire couler hors d'un récipient.
      example: Versez le lait sur la farine.
      synonyms: [répandre, vider, déverser]
    - definition: Remettre de l'argent.
      example: Il faut verser un acompte.
      synonyms: [payer, régler, déposer]
      antonyms: [percevoir, encaisser]
    - definition: Tomber sur le côté.
      example: La charrette a versé dans le fossé.
      synonyms: [basculer, se renverser, culbuter]
- lemma: version
  category: n.f.
  etymology: Du latin vertere, « tourner ».
  senses:
    - definition: Chacun des états d'un texte, d'une œuvre ou d'un produit.
      example: Voici la dernière version du rapport.
      synonyms: [mouture, édition, variante]
    - definition: Manière de rapporter des faits.
      example: Sa version de l'accident diffère de la mienne.
      synonyms: [récit, interprétation, explication]
    - definition: Exercice qui consiste à faire passer un texte étranger dans sa propre langue.
      example: Elle termine sa version latine.
      synonyms: [traduction]
      antonyms: [thème]
- lemma: vert
  category: adj.
  etymology: Du latin viridis.
  senses:
    - definition: De la couleur de l'herbe.
      example: Les prés sont verts au printemps.
      synonyms: [verdoyant]
    - definition: Qui n'est pas encore mûr, ou pas encore sec.
      example: Ces prunes sont encore vertes.
      antonyms: [mûr]
    - definition: Qui respecte l'environnement.
      example: La ville investit dans l'énergie verte.
      synonyms: [écologique, propre]
      antonyms: [polluant]
    - definition: Qui garde sa vigueur malgré l'âge.
      example: Le vieillard est encore vert.
      synonyms: [vigoureux, alerte, gaillard]
  analogies:
    nuances: [émeraude, olive, jade, kaki, pistache, amande]
    végétation: [herbe, feuillage, mousse, gazon, chlorophylle]
- lemma: vert
  category: n.m.
  senses:
    - definition: Couleur obtenue en mêlant du bleu et du jaune.
      example: Le vert te va bien.
- lemma: vêtement
  category: n.m.
  etymology: Du latin vestimentum.
  senses:
    - definition: Pièce que l'on porte pour couvrir et protéger son corps.
      example: Emporte des vêtements chauds.
      synonyms: [habit, tenue, fringue (fam.)]
  analogies:
    pour le haut: [chemise, chemisier, pull, gilet, veste, manteau]
    pour le bas: [pantalon, jupe, short, jean, collant]
    parties: [col, manche, poche, bouton, doublure, ourlet]
- lemma: viande
  category: n.f.
  etymology: Du latin vivenda, « ce qui sert à vivre ».
  senses:
    - definition: Chair des mammifères et des oiseaux, prise comme aliment.
      example: Il mange peu de viande.
      synonyms: [bidoche (fam.), barbaque (pop.)]
  analogies:
    sortes: [bœuf, veau, porc, agneau, volaille, gibier]
    morceaux: [filet, côtelette, entrecôte, gigot, escalope, jarret]
    cuisson: [griller, rôtir, braiser, saignant, ragoût]
- lemma: vice
  category: n.m.
  etymology: Du latin vitium, « défaut ».
  senses:
    - definition: Penchant que la morale réprouve, ou mauvaise habitude dont on ne peut se défaire.
      example: Le jeu est son seul vice.
      synonyms: [défaut, travers, faiblesse]
      antonyms: [vertu]
    - definition: Imperfection qui rend une chose impropre à son usage ou un acte nul.
      example: La maison présente un vice de construction.
      synonyms: [défaut, malfaçon, défectuosité]
- lemma: victime
  category: n.f.
  etymology: Du latin victima, « bête offerte en sacrifice ».
  senses:
    - definition: Personne tuée ou blessée.
      example: L'incendie a fait trois victimes.
      synonyms: [mort, blessé]
    - definition: Personne qui subit un tort, une injustice.
      example: L'escroc choisissait bien ses victimes.
      synonyms: [proie, cible, dupe]
      antonyms: [bourreau, agresseur]
- lemma: victoire
  category: n.f.
  etymology: Du latin victoria.
  senses:
    - definition: Issue favorable d'un combat, d'une compétition, d'une lutte.
      example: L'équipe fête sa victoire.
      synonyms: [succès, triomphe, réussite]
      antonyms: [défaite, échec]
  analogies:
    récompenses: [trophée, médaille, coupe, laurier, podium]
    l'emporter: [gagner, battre, vaincre, champion, lauréat]
- lemma: vide
  category: adj.
  senses:
    - definition: Qui ne contient rien.
      example: La bouteille est vide.
      antonyms: [plein]
    - definition: Où il n'y a personne.
      example: La maison est vide depuis un an.
      synonyms: [inoccupé, désert, inhabité, vacant]
      antonyms: [occupé, bondé]
    - definition: Sans intérêt ni signification.
      example: Ce discours est vide.
      synonyms: [creux, insignifiant, futile]
      antonyms: [riche]
- lemma: vide
  category: n.m.
  senses:
    - definition: Espace où il n'y a pas de matière, ou pas d'appui.
      example: Il a peur du vide.
    - definition: Sentiment d'absence.
      example: Son départ laisse un grand vide.
      synonyms: [manque]
- lemma: vidéo
  category: n.f.
  etymology: Du latin video, « je vois », par l'anglais.
  senses:
    - definition: Suite d'images animées enregistrées par un moyen électronique.
      example: Elle a mis une vidéo en ligne.
      synonyms: [film, clip]
    - definition: Technique qui permet d'enregistrer et de diffuser ces images.
      example: L'arbitre a recours à la vidéo.
  analogies:
    réalisation: [caméra, filmer, cadrage, montage, ralenti, sous-titre]
- lemma: vie
  category: n.f.
  etymology: Du latin vita.
  senses:
    - definition: État des êtres qui naissent, se nourrissent, se reproduisent et meurent.
      example: Le chirurgien lui a sauvé la vie.
      antonyms: [mort]
    - definition: Temps qui va de la naissance à la mort, et ce qui le remplit.
      example: Elle a eu une vie heureuse.
      synonyms: [existence, destinée, parcours]
    - definition: Énergie et mouvement.
      example: Cet enfant est plein de vie.
      synonyms: [vitalité, entrain, vigueur, dynamisme]
    - definition: Ce qu'il faut pour se nourrir et se loger.
      example: Il gagne bien sa vie.
  analogies:
    âges: [naissance, enfance, adolescence, jeunesse, maturité, vieillesse]
    récits: [biographie, autobiographie, journal, confession, souvenir]
- lemma: vieux
  category: adj.
  etymology: Du latin vetulus, diminutif de vetus.
  forms: [vieil, vieille, vieilles]
  senses:
    - definition: Qui est d'un âge avancé.
      example: Son chien est très vieux.
      synonyms: [âgé]
      antonyms: [jeune]
    - definition: Qui existe depuis longtemps.
      example: C'est une vieille coutume.
      synonyms: [ancien, antique, ancestral, séculaire]
      antonyms: [récent, nouveau]
    - definition: Abîmé ou dépassé par le temps.
      example: Ce matériel est trop vieux.
      synonyms: [vétuste, usé, usagé, démodé]
      antonyms: [neuf]
- lemma: vif
  category: adj.
  etymology: Du latin vivus.
  senses:
    - definition: Prompt dans ses mouvements ou dans sa pensée.
      example: Elle a l'esprit vif.
      synonyms: [alerte, agile, éveillé, rapide]
      antonyms: [lent, mou]
    - definition: Qui frappe fortement les sens ou la sensibilité.
      example: Il ressent une vive douleur.
      synonyms: [intense, aigu, fort, violent]
      antonyms: [faible, léger]
    - definition: Se dit d'une couleur très lumineuse.
      example: Les volets sont d'un bleu vif.
      synonyms: [éclatant, franc, intense]
      antonyms: [pâle, terne]
    - definition: Marqué par l'emportement.
      example: Ils ont échangé des propos un peu vifs.
      synonyms: [mordant, acerbe, brusque]
      antonyms: [mesuré]
- lemma: village
  category: n.m.
  etymology: Du latin villa, « ferme, domaine ».
  senses:
    - definition: Petite agglomération de la campagne.
      example: Il est né dans un village de montagne.
      synonyms: [bourg, bourgade, localité, hameau, patelin (fam.)]
  analogies:
    lieux: [clocher, mairie, place, fontaine, lavoir, ferme]
    habitants: [villageois, paysan, maire, curé, artisan]
- lemma: ville
  category: n.f.
  etymology: Du latin villa, « ferme, domaine ».
  senses:
    - definition: Agglomération importante, aux activités nombreuses et variées.
      example: Lyon est une grande ville.
      synonyms: [cité, agglomération, métropole]
      antonyms: [campagne]
    - definition: Administration de cette agglomération.
      example: La ville finance la piscine.
      synonyms: [municipalité, commune, mairie]
  analogies:
    parties: [quartier, centre-ville, faubourg, banlieue, arrondissement]
    voies et espaces: [rue, avenue, boulevard, place, square, parc]
    vie urbaine: [citadin, métro, immeuble, embouteillage, urbanisme]
- lemma: vin
  category: n.m.
  etymology: Du latin vinum.
  senses:
    - definition: Boisson alcoolisée obtenue par la fermentation du raisin.
      example: Ce vin accompagne bien le poisson.
      synonyms: [cru, pinard (fam.)]
  analogies:
    production: [vigne, cépage, vendange, pressoir, cuve, tonneau]
    dégustation: [robe, bouquet, tanin, millésime, sommelier, carafe]
    sortes: [bordeaux, bourgogne, champagne, rosé, mousseux]
- lemma: violence
  category: n.f.
  etymology: Du latin violentia.
  senses:
    - definition: Emploi de la force pour blesser ou contraindre ; acte ainsi commis.
      example: Rien ne justifie une telle violence.
      synonyms: [brutalité, agressivité, sauvagerie]
      antonyms: [douceur, non-violence]
    - definition: Force extrême d'un phénomène, d'un sentiment.
      example: La violence de l'orage nous a surpris.
      synonyms: [intensité, fureur, puissance, déchaînement]
- lemma: violent
  category: adj.
  senses:
    - definition: Qui agit par la force, sans se maîtriser.
      example: Il devient violent quand il a bu.
      synonyms: [brutal, agressif, coléreux]
      antonyms: [doux, pacifique]
    - definition: D'une très grande intensité.
      example: Un vent violent souffle sur la côte.
      synonyms: [fort, furieux, impétueux, terrible]
      antonyms: [léger, faible]
- lemma: virer
  category: v.
  senses:
    - definition: Changer de direction.
      example: Le bateau vire à tribord.
      synonyms: [tourner, obliquer]
    - definition: Changer de couleur ou de caractère.
      example: La discussion vire à la dispute.
      synonyms: [tourner]
    - definition: Faire passer une somme d'un compte à un autre.
      example: Je t'ai viré cent euros.
      synonyms: [transférer, verser]
    - definition: Mettre à la porte.
      labels: [familier]
      example: Son patron l'a viré.
      synonyms: [renvoyer, licencier, congédier, chasser]
      antonyms: [embaucher]
- lemma: visage
  category: n.m.
  etymology: De l'ancien français vis, du latin visus, « vue, aspect ».
  senses:
    - definition: Partie avant de la tête humaine.
      example: Un sourire éclaire son visage.
      synonyms: [figure, physionomie, frimousse (fam.), minois]
    - definition: Manière dont une chose se présente.
      example: La ville a changé de visage.
      synonyms: [aspect, allure, physionomie, apparence]
  analogies:
    parties: [front, œil, nez, joue, pommette, bouche, menton]
    expressions: [sourire, grimace, moue, mimique, rictus]
    peau: [teint, ride, fossette, barbe, maquillage]
- lemma: viser
  category: v.
  senses:
    - definition: Diriger une arme, un objectif vers ce que l'on veut atteindre.
      example: L'archer vise la cible.
      synonyms: [ajuster]
    - definition: Chercher à obtenir.
      example: Elle vise la présidence.
      synonyms: [ambitionner, briguer, convoiter]
    - definition: Concerner en particulier une personne ou une chose.
      example: Cette mesure vise les jeunes conducteurs.
      synonyms: [concerner, cibler, toucher]
- lemma: vision
  category: n.f.
  etymology: Du latin visio.
  senses:
    - definition: Perception du monde par les yeux.
      example: Sa vision baisse avec l'âge.
      synonyms: [vue]
      antonyms: [cécité]
    - definition: Manière de se représenter les choses.
      example: Nous n'avons pas la même vision de l'avenir.
      synonyms: [conception, idée, perception, représentation]
    - definition: Image de ce qui n'est pas là, que l'on croit percevoir.
      example: La fièvre lui donne des visions.
      synonyms: [hallucination]
