- lemma: marché
  category: n.m.
  etymology: Du latin mercatus, « commerce ».
  senses:
    - definition: Lieu public où des commerçants s'installent à jours fixes pour vendre leurs produits.
      example: J'achète mes légumes au marché.
      synonyms: [halle, foire, souk]
    - definition: Ensemble des offres et des demandes portant sur un bien ou un service.
      example: Le marché de l'immobilier ralentit.
      synonyms: [secteur]
    - definition: Accord portant sur un achat ou un échange.
      example: Nous avons conclu un marché.
      synonyms: [accord, contrat, affaire, transaction, pacte]
  analogies:
    sur le marché: [étal, cageot, balance, panier, maraîcher, camelot]
    acheter et vendre: [marchander, négocier, offre, demande, prix, concurrence]
- lemma: marcher
  category: v.
  senses:
    - definition: Se déplacer en mettant un pied devant l'autre.
      example: Nous avons marché deux heures dans la forêt.
      synonyms: [cheminer, avancer, se promener, déambuler]
    - definition: Être en état de remplir son office, en parlant d'un appareil.
      example: L'ascenseur ne marche plus.
      synonyms: [fonctionner]
    - definition: Donner de bons résultats.
      example: Ton plan a marché.
      synonyms: [réussir, fonctionner, aboutir]
      antonyms: [échouer]
    - definition: Croire naïvement ce que l'on raconte.
      labels: [familier]
      example: Je lui ai raconté une histoire et il a marché.
    - definition: Donner son accord.
      labels: [familier]
      example: À ce prix-là, je marche.
      synonyms: [accepter]
  analogies:
    façons de marcher: [flâner, trottiner, boiter, tituber, piétiner, arpenter]
    ceux qui marchent: [piéton, passant, promeneur, randonneur, pèlerin]
- lemma: mardi
  category: n.m.
  etymology: Du latin Martis dies, « jour de Mars ».
  senses:
    - definition: Deuxième jour de la semaine, qui suit le lundi.
      example: Le musée est fermé le mardi.
- lemma: mari
  category: n.m.
  etymology: Du latin maritus.
  senses:
    - definition: Homme considéré par rapport à la personne qu'il a épousée.
      example: Je vous présente mon mari.
      synonyms: [époux, conjoint, homme (fam.)]
- lemma: mariage
  category: n.m.
  senses:
    - definition: Union de deux personnes reconnue par la loi ou par une religion.
      example: Leur mariage a duré quarante ans.
      synonyms: [union, alliance]
      antonyms: [divorce, célibat]
    - definition: Cérémonie et fête par lesquelles deux personnes deviennent époux.
      example: Nous sommes invités à un mariage.
      synonyms: [noce]
    - definition: Réunion harmonieuse de plusieurs choses.
      labels: [figuré]
      example: J'aime ce mariage de saveurs.
      synonyms: [alliance, association, mélange, combinaison]
  analogies:
    le jour du mariage: [alliance, témoin, bouquet, cortège, banquet, dragée]
    avant le mariage: [fiançailles, fiancé, demande, dot, faire-part]
- lemma: marié
  category: adj.
  senses:
    - definition: Qui est uni à un conjoint devant la loi.
      example: Elle est mariée depuis dix ans.
      antonyms: [célibataire]
- lemma: marié
  category: n.
  senses:
    - definition: Personne dont on célèbre les noces.
      example: Les mariés ouvrent le bal.
      synonyms: [époux]
- lemma: marier
  category: v.
  etymology: Du latin maritare.
  senses:
    - definition: Prendre quelqu'un pour époux ou pour épouse.
      labels: [pronominal]
      example: Ils se marient en juin.
      synonyms: [s'unir, s'épouser, convoler (vieilli)]
      antonyms: [divorcer]
    - definition: Unir deux personnes en célébrant leurs noces.
      example: C'est le maire qui les a mariés.
      synonyms: [unir]
    - definition: Mettre ensemble des choses qui s'accordent.
      example: Ce chef marie le sucré et le salé.
      synonyms: [associer, allier, combiner, mêler]
- lemma: marin
  category: n.m.
  etymology: Du latin marinus, de mare, « mer ».
  senses:
    - definition: Personne qui travaille à bord d'un navire ou sait le conduire.
      example: Les marins ont hissé les voiles.
      synonyms: [matelot, navigateur]
  analogies:
    gens d'équipage: [capitaine, mousse, timonier, skipper, amiral]
    manœuvres du marin: [appareiller, hisser, barrer, accoster, amarrer]
- lemma: marin
  category: adj.
  senses:
    - definition: Qui vient de l'océan, y vit ou s'y rapporte.
      example: L'air marin lui fait du bien.
      synonyms: [maritime, océanique]
- lemma: marquer
  category: v.
  senses:
    - definition: Distinguer par un signe visible.
      example: Marquez d'une croix les arbres à abattre.
      synonyms: [signaler, désigner]
    - definition: Mettre par écrit.
      example: J'ai marqué son adresse sur un papier.
      synonyms: [noter, inscrire, écrire]
      antonyms: [effacer]
    - definition: Laisser un souvenir durable.
      example: Ce voyage m'a beaucoup marqué.
      synonyms: [impressionner, frapper, toucher]
    - definition: Faire connaître clairement.
      example: Elle a marqué son désaccord.
      synonyms: [manifester, exprimer, montrer]
    - definition: Réussir un but, un essai ou un panier.
      labels: [sport]
      example: Il a marqué deux buts.
      synonyms: [inscrire]
- lemma: marquis
  category: n.m.
  etymology: De marche, « province frontière ».
  senses:
    - definition: Noble dont le titre se situe entre celui de duc et celui de comte.
      example: Le marquis recevait dans son château.
- lemma: mars
  category: n.m.
  etymology: Du latin Martius, mois du dieu de la guerre.
  senses:
    - definition: Troisième mois de l'année.
      example: Les giboulées sont fréquentes en mars.
- lemma: masse
  category: n.f.
  etymology: Du latin massa, « pâte, bloc ».
  senses:
    - definition: Grande quantité de matière qui forme un tout.
      example: Une masse de neige s'est détachée du toit.
      synonyms: [bloc, amas, paquet]
    - definition: Grand nombre de choses ou de personnes.
      example: J'ai une masse de documents à trier.
      synonyms: [quantité, multitude, foule, tas (fam.)]
    - definition: Quantité de matière d'un corps, exprimée en kilogrammes.
      labels: [physique]
      example: La masse d'un objet est la même sur la Terre et sur la Lune.
    - definition: Gros marteau à long manche.
      example: Il abat la cloison à coups de masse.
- lemma: massif
  category: adj.
  senses:
    - definition: D'aspect épais et pesant.
      example: Une tour massive domine le port.
      synonyms: [imposant, lourd, trapu]
      antonyms: [élancé]
    - definition: Qui se produit en très grande quantité.
      example: Le projet a reçu un soutien massif.
      synonyms: [considérable, énorme, général]
    - definition: Fait d'une même matière dans toute son épaisseur.
      example: La table est en chêne massif.
      synonyms: [plein]
- lemma: massif
  category: n.m.
  senses:
    - definition: Ensemble de montagnes formant un bloc.
      example: Ce massif culmine à trois mille mètres.
      synonyms: [chaîne]
    - definition: Groupe de fleurs ou d'arbustes plantés serrés.
      example: Un massif de roses orne l'entrée.
      synonyms: [parterre, corbeille]
- lemma: match
  category: n.m.
  etymology: Mot anglais.
  senses:
    - definition: Épreuve sportive qui oppose deux adversaires ou deux équipes.
      example: Le match commence à vingt heures.
      synonyms: [rencontre, partie, combat]
  analogies:
    déroulement d'un match: [mi-temps, prolongation, score, arbitre, pénalité]
    issue d'un match: [victoire, défaite, égalité, forfait, revanche]
- lemma: matériel
  category: n.m.
  senses:
    - definition: Ensemble des objets et des appareils nécessaires à une activité.
      example: Le club prête le matériel.
      synonyms: [équipement, outillage, attirail (fam.)]
- lemma: matériel
  category: adj.
  senses:
    - definition: Qui existe physiquement, que l'on peut voir ou toucher.
      example: Il n'existe aucune preuve matérielle.
      synonyms: [concret, tangible, physique, palpable]
      antonyms: [immatériel, abstrait]
    - definition: Qui concerne l'argent et les besoins de la vie courante.
      example: Elle n'a pas de soucis matériels.
      synonyms: [financier, pécuniaire]
      antonyms: [spirituel]
- lemma: matière
  category: n.f.
  etymology: Du latin materia, « bois de construction ».
  senses:
    - definition: Ce dont une chose est faite.
      example: Le lin est une matière agréable en été.
      synonyms: [matériau, substance]
    - definition: Domaine de connaissances que l'on enseigne.
      example: L'histoire est sa matière préférée.
      synonyms: [discipline]
    - definition: Ce qui fournit le contenu d'un ouvrage ou d'une réflexion.
      example: Son enfance forme la matière du roman.
      synonyms: [sujet, fond, substance, thème]
  analogies:
    états de la matière: [solide, liquide, gaz, plasma, vapeur]
    constituants de la matière: [atome, molécule, électron, proton, neutron]
- lemma: matin
  category: n.m.
  etymology: Du latin matutinum.
  senses:
    - definition: Première partie de la journée, du lever du soleil à midi.
      example: Le matin est le meilleur moment pour travailler.
      synonyms: [matinée, avant-midi (Québec)]
      antonyms: [soir]
  analogies:
    début du jour: [aube, aurore, rosée, lever, matinal]
    gestes du matin: [se réveiller, s'étirer, se lever, se doucher, déjeuner]
- lemma: mauvais
  category: adj.
  senses:
    - definition: Qui n'a pas les qualités attendues.
      example: C'est un mauvais film.
      synonyms: [médiocre, piètre, lamentable, nul (fam.)]
      antonyms: [bon, excellent]
    - definition: Qui n'est pas celui qu'il faut.
      example: Tu as fait un mauvais numéro.
      synonyms: [faux, erroné, incorrect]
      antonyms: [bon]
    - definition: Qui déplaît aux sens.
      example: Une mauvaise odeur monte de la cave.
      synonyms: [désagréable, infect, répugnant]
      antonyms: [agréable]
    - definition: Qui cause du tort.
      example: Le tabac est mauvais pour la santé.
      synonyms: [nocif, nuisible, néfaste, dangereux]
      antonyms: [bénéfique]
    - definition: Qui aime faire souffrir.
      example: Il n'est pas mauvais, seulement maladroit.
      synonyms: [méchant, malveillant, cruel]
      antonyms: [gentil]
- lemma: mec
  category: n.m.
  senses:
    - definition: Individu de sexe masculin.
      labels: [familier]
      example: C'est un mec sympa.
      synonyms: [homme, garçon, type (fam.), gars (fam.)]
    - definition: Homme avec qui l'on a une relation amoureuse.
      labels: [familier]
      example: Elle est venue avec son mec.
      synonyms: [compagnon, copain (fam.), chum (Québec)]
- lemma: méchant
  category: adj.
  senses:
    - definition: Qui cherche à faire du mal.
      example: Ne sois pas méchant avec ta sœur.
      synonyms: [cruel, malveillant, odieux, dur, vache (fam.)]
      antonyms: [gentil, bon]
    - definition: Qui peut avoir des suites fâcheuses.
      example: Il a attrapé une méchante grippe.
      synonyms: [mauvais, vilain, sale (fam.)]
      antonyms: [bénin]
- lemma: médecin
  category: n.
  senses:
    - definition: Personne diplômée dont le métier est de reconnaître et de soigner les maladies.
      example: Le médecin m'a prescrit du repos.
      synonyms: [docteur, praticien, généraliste, toubib (fam.)]
  analogies:
    spécialistes: [cardiologue, pédiatre, dermatologue, chirurgien, psychiatre, radiologue]
    chez le médecin: [consultation, ausculter, diagnostic, ordonnance, stéthoscope]
- lemma: médecine
  category: n.f.
  etymology: Du latin medicina, « art de soigner ».
  senses:
    - definition: Science et pratique qui visent à prévenir et à guérir les maladies.
      example: La médecine a fait d'immenses progrès.
  analogies:
    branches de la médecine: [chirurgie, pédiatrie, cardiologie, psychiatrie, neurologie, gériatrie]
    moyens de soigner: [traitement, vaccin, opération, thérapie, rééducation]
- lemma: média
  category: n.m.
  etymology: De l'anglais mass media.
  senses:
    - definition: Moyen de diffuser l'information auprès d'un large public.
      example: La radio reste un média très populaire.
      synonyms: [support, canal]
  analogies:
    grands médias: [presse, radio, télévision, internet, affichage]
- lemma: médical
  category: adj.
  senses:
    - definition: Qui concerne les soins et l'art de guérir.
      example: Un certificat médical est exigé.
- lemma: médicament
  category: n.m.
  etymology: Du latin medicamentum.
  senses:
    - definition: Substance préparée pour prévenir, soulager ou guérir une maladie.
      example: Prenez ce médicament avant les repas.
      synonyms: [remède, traitement]
  analogies:
    formes de médicaments: [comprimé, gélule, sirop, pommade, suppositoire, collyre]
    sortes de médicaments: [antibiotique, analgésique, somnifère, calmant, antiseptique]
    prendre un médicament: [ordonnance, pharmacie, dose, posologie, notice]
- lemma: meilleur
  category: adj.
  etymology: Du latin melior.
  senses:
    - definition: Qui l'emporte en qualité sur un autre.
      example: Cette solution est meilleure.
      synonyms: [supérieur, préférable]
      antonyms: [pire]
    - definition: Précédé de l'article ou d'un possessif, qui l'emporte sur tous les autres.
      example: C'est la meilleure élève de la classe.
      synonyms: [premier]
      antonyms: [pire]
- lemma: mêler
  category: v.
  senses:
    - definition: Réunir des choses différentes en un tout.
      example: Ce roman mêle l'humour et l'émotion.
      synonyms: [mélanger, combiner, associer, allier]
      antonyms: [séparer]
    - definition: Faire entrer quelqu'un dans une affaire.
      example: Ne me mêle pas à vos disputes.
      synonyms: [impliquer, associer, entraîner]
    - definition: Intervenir dans quelque chose, souvent sans y être invité.
      labels: [pronominal]
      example: Il se mêle de tout.
      synonyms: [s'occuper]
- lemma: membre
  category: n.m.
  etymology: Du latin membrum.
  senses:
    - definition: Personne ou pays qui fait partie d'un groupe.
      example: Le club compte deux cents membres.
      synonyms: [adhérent, sociétaire, affilié]
    - definition: Chacune des parties articulées qui s'attachent au tronc, comme les bras et les jambes.
      example: Il tremblait de tous ses membres.
- lemma: mémoire
  category: n.f.
  etymology: Du latin memoria.
  senses:
    - definition: Faculté de conserver et de retrouver ce que l'on a appris ou vécu.
      example: Elle a une excellente mémoire.
    - definition: Trace que laisse une personne ou un événement dans les esprits.
      example: La ville honore la mémoire des résistants.
      synonyms: [souvenir]
      antonyms: [oubli]
    - definition: Dispositif qui conserve des données.
      labels: [informatique]
      example: La mémoire de mon téléphone est pleine.
  analogies:
    faire appel à la mémoire: [retenir, mémoriser, se souvenir, se rappeler, réciter]
    défaillances de la mémoire: [oubli, amnésie, trou, absence, distraction]
- lemma: mémoire
  category: n.m.
  senses:
    - definition: Travail écrit qui expose une recherche ou des arguments.
      example: Il rédige son mémoire de fin d'études.
      synonyms: [étude, dissertation, rapport]
    - definition: Au pluriel, récit qu'une personne fait de sa vie et de son temps.
      example: L'ancien ministre publie ses mémoires.
      synonyms: [autobiographie, souvenir]
- lemma: menacer
  category: v.
  senses:
    - definition: Chercher à faire peur en annonçant le mal que l'on fera.
      example: Il a menacé le témoin.
      synonyms: [intimider]
      antonyms: [rassurer]
    - definition: Mettre en danger.
      example: La sécheresse menace les récoltes.
      synonyms: [compromettre]
      antonyms: [protéger]
    - definition: Sembler sur le point de produire un effet fâcheux.
      example: Le mur menace de s'écrouler.
      synonyms: [risquer]
- lemma: ménage
  category: n.m.
  senses:
    - definition: Ensemble des travaux qui tiennent un logement propre.
      example: Nous faisons le ménage le samedi.
      synonyms: [nettoyage]
    - definition: Couple qui vit sous le même toit.
      example: Un jeune ménage s'est installé à côté.
      synonyms: [couple]
    - definition: Ensemble des occupants d'un même logement.
      labels: [économie]
      example: Le revenu des ménages a augmenté.
      synonyms: [foyer, famille]
  analogies:
    ustensiles de ménage: [balai, aspirateur, serpillière, éponge, chiffon, plumeau]
    faire le ménage: [balayer, épousseter, récurer, astiquer, ranger]
- lemma: mener
  category: v.
  etymology: Du latin minare, « pousser les bêtes devant soi ».
  senses:
    - definition: Faire aller quelque part.
      example: Ce bus vous mènera à la gare.
      synonyms: [conduire, emmener, amener]
    - definition: Assurer le déroulement d'une action.
      example: C'est elle qui mène l'enquête.
      synonyms: [diriger, conduire, piloter]
    - definition: Être en tête dans une compétition.
      example: Notre équipe mène par deux buts à un.
      synonyms: [dominer, gagner]
- lemma: mensonge
  category: n.m.
  senses:
    - definition: Affirmation que l'on sait fausse, faite pour tromper.
      example: Ce récit n'est qu'un tissu de mensonges.
      synonyms: [invention, contrevérité, fable, bobard (fam.)]
      antonyms: [vérité]
- lemma: mentionner
  category: v.
  senses:
    - definition: Nommer ou faire connaître brièvement.
      example: Le rapport ne mentionne pas cet incident.
      synonyms: [citer, signaler, évoquer, indiquer]
      antonyms: [omettre, taire]
- lemma: mentir
  category: v.
  etymology: Du latin mentiri.
  senses:
    - definition: Affirmer ce que l'on sait être faux.
      example: Je vois bien que tu mens.
      synonyms: [fabuler, affabuler, bluffer (fam.)]
- lemma: mer
  category: n.f.
  etymology: Du latin mare.
  senses:
    - definition: Vaste étendue d'eau salée qui couvre une grande partie du globe.
      example: Notre chambre donne sur la mer.
      synonyms: [océan, large]
    - definition: Immense étendue d'aspect uniforme.
      labels: [figuré]
      example: Du sommet, on domine une mer de nuages.
      synonyms: [océan, étendue]
  analogies:
    mouvements de la mer: [vague, houle, marée, courant, ressac, écume]
    bord de mer: [côte, plage, rivage, falaise, crique, baie, dune]
    vie marine: [poisson, algue, corail, dauphin, baleine, méduse]
- lemma: merci
  category: n.m.
  etymology: Du latin merces, « salaire », puis « faveur ».
  senses:
    - definition: Parole par laquelle on exprime sa gratitude.
      example: Un grand merci à tous les bénévoles.
      synonyms: [remerciement]
- lemma: même
  category: adv.
  senses:
    - definition: Ajoute un cas auquel on ne s'attendait pas, ou renchérit sur ce qui précède.
      example: Tout le monde a ri, même le professeur.
    - definition: Souligne qu'il s'agit exactement de ce lieu ou de ce moment.
      example: C'est ici même que nous nous sommes rencontrés.
      synonyms: [précisément, exactement]
- lemma: même
  category: adj.
  senses:
    - definition: Placé avant le nom, qui n'est pas autre ou ne présente aucune différence.
      example: Nous avons les mêmes goûts.
      antonyms: [autre, différent]
    - definition: Placé après le nom, qui est exactement cela, au plus haut point.
      example: Elle est la bonté même.
