- lemma: abandon
  category: n.m.
  senses:
    - definition: Fait de renoncer à quelque chose.
      example: Ils ont annoncé l'abandon du projet.
      synonyms: [arrêt, retrait]
      antonyms: [maintien, poursuite]
    - definition: Fait de laisser sans soin un être ou un lieu.
      example: Le jardin souffre de cet abandon.
      synonyms: [délaissement]
    - definition: Détente confiante.
      example: Elle se confiait avec abandon.
      synonyms: [confiance, naturel]
      antonyms: [retenue]
- lemma: accusation
  category: n.f.
  etymology: Du latin accusatio.
  senses:
    - definition: Fait de désigner quelqu'un comme coupable.
      example: Il rejette ces accusations.
      synonyms: [reproche, grief, allégation, imputation (sout.)]
    - definition: Partie qui réclame la condamnation dans un procès.
      example: La parole est à l'accusation.
      synonyms: [ministère public, parquet]
      antonyms: [défense]
- lemma: admiration
  category: n.f.
  etymology: Du latin admiratio.
  senses:
    - definition: Sentiment éprouvé devant ce qu'on juge beau ou grand.
      example: Il la regarde avec admiration.
      synonyms: [émerveillement, ravissement, enthousiasme]
      antonyms: [mépris]
- lemma: agitation
  category: n.f.
  etymology: Du latin agitatio.
  senses:
    - definition: Mouvement incessant et désordonné.
      example: Il fuit l'agitation de la ville.
      synonyms: [animation, tumulte, effervescence, remue-ménage]
      antonyms: [calme]
    - definition: État d'une personne qui ne tient pas en place.
      example: Son agitation trahit sa peur.
      synonyms: [nervosité, fébrilité, excitation]
      antonyms: [sérénité]
- lemma: aisément
  category: adv.
  senses:
    - definition: Sans peine.
      example: On comprend aisément sa colère.
      synonyms: [facilement]
      antonyms: [difficilement]
- lemma: aliment
  category: n.m.
  etymology: Du latin alimentum.
  senses:
    - definition: Ce que l'on mange pour vivre.
      example: Gardez les aliments au frais.
      synonyms: [nourriture, denrée, vivres]
  analogies:
    ce qu'il apporte: [protéine, glucide, lipide, vitamine, fibre, calorie]
    le conserver: [congeler, saler, fumer, sécher, stériliser]
- lemma: allusion
  category: n.f.
  etymology: Du latin allusio.
  senses:
    - definition: Manière d'évoquer une chose sans la nommer.
      example: Je n'ai pas saisi l'allusion.
      synonyms: [sous-entendu, insinuation, référence]
- lemma: ambition
  category: n.f.
  etymology: Du latin ambitio.
  senses:
    - definition: Vif désir de réussir ou de s'élever.
      example: L'ambition le dévore.
      synonyms: [arrivisme (péj.), carriérisme (péj.)]
    - definition: But élevé que l'on se fixe.
      example: Son ambition est de devenir pilote.
      synonyms: [aspiration, rêve, objectif, but]
- lemma: amertume
  category: n.f.
  etymology: Du latin amaritudo.
  senses:
    - definition: Tristesse mêlée de rancune.
      example: Il parle de son échec avec amertume.
      synonyms: [rancœur, aigreur, dépit, ressentiment]
      antonyms: [joie]
    - definition: Saveur âpre, comme celle du café noir.
      example: Le sucre masque l'amertume du cacao.
      synonyms: [âpreté, âcreté]
      antonyms: [douceur]
- lemma: anneau
  category: n.m.
  etymology: Du latin anellus.
  senses:
    - definition: Cercle de matière dure qui sert à attacher.
      example: La barque est amarrée à un anneau de fer.
      synonyms: [boucle]
    - definition: Bijou circulaire porté au doigt.
      example: Elle porte un anneau d'or.
      synonyms: [bague, alliance, jonc]
- lemma: apparition
  category: n.f.
  etymology: Du latin apparitio.
  senses:
    - definition: Fait de se montrer ou de commencer à exister.
      example: L'apparition de l'écriture a tout changé.
      synonyms: [naissance, émergence, arrivée, avènement]
      antonyms: [disparition]
    - definition: Être surnaturel qui se rend visible.
      example: Il crut voir une apparition.
      synonyms: [fantôme, spectre, vision]
- lemma: appétit
  category: n.m.
  etymology: Du latin appetitus, « désir ».
  senses:
    - definition: Envie de manger.
      example: La marche m'a donné de l'appétit.
      synonyms: [faim]
    - definition: Vif désir de quelque chose.
      example: Son appétit de savoir est sans limites.
      labels: [figuré]
      synonyms: [soif, désir, goût]
      antonyms: [dégoût]
- lemma: approche
  category: n.f.
  senses:
    - definition: Manière de traiter un sujet.
      example: Son approche du problème est originale.
      synonyms: [conception, vision, démarche, méthode]
    - definition: Fait de venir plus près dans l'espace ou le temps.
      example: Les oiseaux s'envolent à notre approche.
      synonyms: [arrivée, venue]
      antonyms: [éloignement]
- lemma: appui
  category: n.m.
  senses:
    - definition: Aide apportée à quelqu'un.
      example: Je compte sur votre appui.
      synonyms: [soutien, aide, concours, protection]
      antonyms: [opposition]
    - definition: Ce qui sert à soutenir.
      example: Cette poutre sert d'appui au toit.
      synonyms: [support, soutien, étai]
- lemma: ardeur
  category: n.f.
  etymology: Du latin ardor.
  senses:
    - definition: Énergie pleine de passion.
      example: Ils travaillent avec ardeur.
      synonyms: [zèle, entrain, fougue, enthousiasme]
      antonyms: [mollesse, nonchalance]
    - definition: Chaleur très vive.
      example: Nous fuyions l'ardeur du soleil.
      labels: [soutenu]
      synonyms: [chaleur, feu]
      antonyms: [fraîcheur]
- lemma: argument
  category: n.m.
  etymology: Du latin argumentum.
  senses:
    - definition: Raison avancée pour convaincre.
      example: Vos arguments sont solides.
      synonyms: [raison, preuve, raisonnement]
    - definition: Résumé de l'action d'une œuvre.
      example: L'argument du ballet tient en trois lignes.
      synonyms: [sujet, intrigue, synopsis]
- lemma: assassin
  category: n.m.
  etymology: De l'italien assassino, d'origine arabe.
  senses:
    - definition: Personne qui tue avec préméditation.
      example: La police recherche l'assassin.
      synonyms: [meurtrier, tueur, criminel]
- lemma: assaut
  category: n.m.
  senses:
    - definition: Action de se jeter sur une position ennemie.
      example: Les défenseurs ont repoussé l'assaut.
      synonyms: [attaque, offensive, charge]
      antonyms: [retraite]
- lemma: assurément
  category: adv.
  senses:
    - definition: Sans le moindre doute.
      example: C'est assurément son meilleur livre.
      labels: [soutenu]
      synonyms: [certainement, incontestablement, indéniablement, sûrement]
- lemma: atmosphère
  category: n.f.
  etymology: Du grec atmos, « vapeur », et sphaira, « sphère ».
  senses:
    - definition: Impression que produit un lieu ou un groupe.
      example: L'atmosphère de la réunion était tendue.
      synonyms: [ambiance, climat]
    - definition: Couche de gaz qui entoure un astre.
      example: Ces fumées polluent l'atmosphère.
      synonyms: [air]
- lemma: aube
  category: n.f.
  etymology: Du latin alba, « blanche ».
  senses:
    - definition: Première lueur du jour.
      example: Nous partirons à l'aube.
      synonyms: [aurore, point du jour, petit matin]
      antonyms: [crépuscule]
    - definition: Tout premier temps d'une période.
      example: Elle est à l'aube de sa carrière.
      labels: [figuré]
      synonyms: [début, commencement, seuil]
      antonyms: [déclin]
- lemma: audace
  category: n.f.
  etymology: Du latin audacia.
  senses:
    - definition: Courage qui fait oser des choses difficiles.
      example: Ce projet demande de l'audace.
      synonyms: [hardiesse, courage, intrépidité, cran (fam.)]
      antonyms: [timidité]
    - definition: Aplomb qui choque.
      example: Il a eu l'audace de me mentir.
      synonyms: [insolence, effronterie, culot (fam.), toupet (fam.)]
- lemma: automne
  category: n.m.
  etymology: Du latin autumnus.
  senses:
    - definition: Saison qui suit l'été et précède l'hiver.
      example: Les feuilles jaunissent en automne.
  analogies:
    ses récoltes: [vendange, châtaigne, champignon, noix, potiron, pomme]
    son temps: [brume, brouillard, pluie, bruine, gelée]
- lemma: aveu
  category: n.m.
  senses:
    - definition: Fait de reconnaître une faute ou de révéler un secret.
      example: Cet aveu lui a coûté.
      synonyms: [confession, confidence, révélation]
      antonyms: [dénégation]
- lemma: bagage
  category: n.m.
  senses:
    - definition: Ce que l'on emporte en voyage.
      example: Déposez vos bagages à l'hôtel.
      synonyms: [valise, sac, malle, affaires]
    - definition: Ensemble des connaissances acquises.
      example: Elle a un solide bagage scientifique.
      labels: [figuré]
      synonyms: [formation, culture, savoir]
- lemma: barrière
  category: n.f.
  senses:
    - definition: Assemblage de bois ou de métal qui ferme un passage.
      example: Refermez la barrière du pré.
      synonyms: [portail]
    - definition: Ce qui sépare ou empêche.
      example: La langue n'est pas une barrière entre eux.
      labels: [figuré]
      synonyms: [obstacle, frontière, mur]
      antonyms: [lien]
- lemma: bâton
  category: n.m.
  senses:
    - definition: Long morceau de bois que l'on tient à la main.
      example: Le berger s'appuie sur son bâton.
      synonyms: [canne, houlette]
    - definition: Objet de forme allongée et cylindrique.
      example: Ajoutez un bâton de cannelle.
- lemma: bénéfice
  category: n.m.
  etymology: Du latin beneficium, « bienfait ».
  senses:
    - definition: Excédent des recettes sur les dépenses.
      example: L'entreprise a doublé ses bénéfices.
      synonyms: [profit, gain]
      antonyms: [perte, déficit]
    - definition: Avantage que l'on tire de quelque chose.
      example: Quel bénéfice attendez-vous de cette cure ?
      synonyms: [avantage, bienfait, profit]
      antonyms: [inconvénient]
- lemma: blé
  category: n.m.
  senses:
    - definition: Céréale dont on tire la farine du pain.
      example: On moissonne le blé en juillet.
      synonyms: [froment]
    - definition: Argent dont on dispose.
      example: Il n'a plus de blé.
      labels: [familier]
      synonyms: [argent, fric (fam.), pognon (fam.)]
  analogies:
    la récolte: [moisson, épi, gerbe, paille, chaume, meule]
    ce qu'on en tire: [farine, semoule, son, pain, pâte, boulgour]
- lemma: boisson
  category: n.f.
  senses:
    - definition: Liquide que l'on avale pour se désaltérer ou par plaisir.
      example: On nous servit une boisson fraîche.
      synonyms: [breuvage]
    - definition: Habitude de consommer trop d'alcool.
      example: La boisson a ruiné sa santé.
      synonyms: [alcool, alcoolisme, ivrognerie]
  analogies:
    servies chaudes: [café, thé, tisane, chocolat, grog]
    servies fraîches: [jus, limonade, soda, citronnade, orangeade]
- lemma: bonté
  category: n.f.
  etymology: Du latin bonitas.
  senses:
    - definition: Qualité qui porte à faire du bien aux autres.
      example: Elle nous a traités avec bonté.
      synonyms: [bienveillance, gentillesse, humanité, douceur]
      antonyms: [méchanceté, cruauté]
- lemma: borne
  category: n.f.
  senses:
    - definition: Pierre qui marque une limite ou une distance.
      example: Une borne indique la fin du champ.
      synonyms: [repère]
    - definition: Point qu'on ne doit pas dépasser.
      example: Son ambition est sans bornes.
      labels: [figuré]
      synonyms: [limite, frein, mesure]
    - definition: Appareil en libre-service.
      example: Retirez votre billet à la borne.
      synonyms: [automate, distributeur]
- lemma: boue
  category: n.f.
  senses:
    - definition: Terre détrempée.
      example: Nous pataugions dans la boue.
      synonyms: [gadoue (fam.), vase, fange (litt.), bourbe (litt.)]
- lemma: caprice
  category: n.m.
  etymology: De l'italien capriccio.
  senses:
    - definition: Envie soudaine et passagère.
      example: Ses parents cèdent à tous ses caprices.
      synonyms: [fantaisie, lubie, toquade (fam.), envie]
    - definition: Changement imprévisible.
      example: Nous subissons les caprices du temps.
      synonyms: [variation, aléa, fluctuation]
- lemma: certitude
  category: n.f.
  etymology: Du latin certitudo.
  senses:
    - definition: État de l'esprit qui ne doute pas.
      example: J'ai la certitude qu'il viendra.
      synonyms: [conviction, assurance]
      antonyms: [doute, incertitude]
    - definition: Chose dont on ne peut douter.
      example: Sa victoire est désormais une certitude.
      synonyms: [évidence, fait]
      antonyms: [hypothèse]
- lemma: chagrin
  category: n.m.
  senses:
    - definition: Souffrance morale due à un événement précis.
      example: Son départ m'a fait du chagrin.
      synonyms: [peine]
      antonyms: [joie]
- lemma: charité
  category: n.f.
  etymology: Du latin caritas.
  senses:
    - definition: Amour du prochain qui porte à le secourir.
      example: Elle l'a recueilli par charité.
      synonyms: [bonté, compassion, générosité, humanité]
      antonyms: [égoïsme]
    - definition: Don fait aux pauvres.
      example: Un vieillard demandait la charité.
      synonyms: [aumône]
- lemma: choc
  category: n.m.
  senses:
    - definition: Rencontre brutale de deux corps.
      example: Le choc a brisé le pare-brise.
      synonyms: [collision, impact, heurt, coup]
    - definition: Émotion violente et soudaine.
      example: Sa mort a été un choc pour nous.
      synonyms: [traumatisme, bouleversement, coup]
    - definition: Opposition violente.
      example: On assiste au choc de deux cultures.
      synonyms: [affrontement, confrontation, conflit]
- lemma: civilisation
  category: n.f.
  senses:
    - definition: Ensemble des traits culturels et techniques d'une société.
      example: Elle étudie la civilisation maya.
      synonyms: [culture, société, monde]
    - definition: État d'une société jugée avancée.
      example: Il croyait aux bienfaits de la civilisation.
      synonyms: [progrès, modernité]
      antonyms: [barbarie]
- lemma: clarté
  category: n.f.
  etymology: Du latin claritas.
  senses:
    - definition: Lumière qui rend les choses visibles.
      example: Il lit à la clarté d'une bougie.
      synonyms: [lumière, lueur]
      antonyms: [obscurité]
    - definition: Qualité de ce qui se comprend aisément.
      example: Elle s'exprime avec clarté.
      synonyms: [netteté, précision, limpidité]
      antonyms: [confusion]
- lemma: colline
  category: n.f.
  etymology: Du bas latin collina.
  senses:
    - definition: Relief peu élevé, au sommet arrondi.
      example: Une chapelle se dresse sur la colline.
      synonyms: [butte, coteau, hauteur, éminence]
- lemma: combinaison
  category: n.f.
  etymology: Du latin combinatio.
  senses:
    - definition: Assemblage d'éléments selon un certain ordre.
      example: Cette combinaison de couleurs me plaît.
      synonyms: [association, alliance, mélange, arrangement]
    - definition: Vêtement d'une seule pièce.
      example: Le plongeur enfile sa combinaison.
    - definition: Suite de chiffres qui ouvre une serrure.
      example: J'ai oublié la combinaison du coffre.
      synonyms: [code]
- lemma: comédie
  category: n.f.
  etymology: Du latin comoedia.
  senses:
    - definition: Pièce de théâtre ou film qui cherche à faire rire.
      example: Nous avons vu une comédie de Molière.
      synonyms: [farce]
      antonyms: [tragédie]
    - definition: Attitude feinte.
      example: Ses larmes ne sont que de la comédie.
      synonyms: [simulation, cinéma (fam.), théâtre]
      antonyms: [sincérité]
- lemma: commencement
  category: n.m.
  senses:
    - definition: Première partie d'une chose ou d'une durée.
      example: Reprenons depuis le commencement.
      synonyms: [début, départ]
      antonyms: [fin]
- lemma: comparaison
  category: n.f.
  etymology: Du latin comparatio.
  senses:
    - definition: Examen des ressemblances et des différences.
      example: La comparaison des deux textes est instructive.
      synonyms: [confrontation, rapprochement]
    - definition: Figure qui rapproche deux réalités par un mot tel que « comme ».
      example: « Fort comme un bœuf » est une comparaison.
      synonyms: [image]
- lemma: composition
  category: n.f.
  etymology: Du latin compositio.
  senses:
    - definition: Nature et agencement des éléments d'un tout.
      example: On connaît la composition de l'équipe.
      synonyms: [constitution, structure]
    - definition: Création d'une œuvre, ou cette œuvre.
      example: Le pianiste joue ses propres compositions.
      synonyms: [œuvre, morceau, création]
- lemma: conducteur
  category: n.
  senses:
    - definition: Personne qui dirige un véhicule.
      example: Le conducteur a freiné à temps.
      synonyms: [chauffeur, automobiliste]
    - definition: Corps qui laisse passer la chaleur ou l'électricité.
      example: Le cuivre est un bon conducteur.
      labels: [au masculin]
      antonyms: [isolant]
- lemma: conduite
  category: n.f.
  senses:
    - definition: Manière de se comporter.
      example: Sa conduite est irréprochable.
      synonyms: [comportement, attitude, tenue]
    - definition: Action de diriger un véhicule ou une affaire.
      example: On lui a confié la conduite du projet.
      synonyms: [direction, pilotage, gestion]
    - definition: Tuyau où passe un fluide.
      example: Une conduite d'eau a éclaté.
      synonyms: [canalisation, tuyau, conduit]
