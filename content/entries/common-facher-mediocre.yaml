- lemma: fâcher
  category: v.
  senses:
    - definition: Se mettre en colère.
      example: Il se fâche pour un rien.
      labels: [pronominal]
      synonyms: [s'emporter, s'énerver, s'irriter]
      antonyms: [se calmer]
    - definition: Rompre ses bonnes relations.
      example: Elle s'est fâchée avec sa sœur.
      labels: [pronominal]
      synonyms: [se brouiller]
      antonyms: [se réconcilier]
    - definition: Causer du mécontentement à.
      example: Je ne voulais pas vous fâcher.
      synonyms: [contrarier, irriter, froisser]
- lemma: familier
  category: adj.
  etymology: Du latin familiaris, « de la maison ».
  senses:
    - definition: Que l'on connaît bien.
      example: Cette voix m'est familière.
      synonyms: [connu]
      antonyms: [étranger, inconnu]
    - definition: Trop libre dans ses manières.
      example: Il se montre familier avec les clients.
      synonyms: [cavalier, désinvolte, sans-gêne]
      antonyms: [distant]
    - definition: Propre à la conversation courante.
      example: « Bouquin » est un mot familier.
      antonyms: [soutenu]
- lemma: fantastique
  category: adj.
  senses:
    - definition: Qui fait intervenir le surnaturel.
      example: Le dragon est un animal fantastique.
      synonyms: [fabuleux, imaginaire, légendaire]
      antonyms: [réel]
    - definition: Qui étonne par sa qualité ou son ampleur.
      example: La vue est fantastique.
      synonyms: [extraordinaire, formidable, sensationnel]
      antonyms: [banal]
- lemma: fatal
  category: adj.
  etymology: Du latin fatalis, « du destin ».
  senses:
    - definition: Qui entraîne la mort ou la ruine.
      example: Cette erreur lui fut fatale.
      synonyms: [funeste, désastreux]
      antonyms: [salutaire]
    - definition: Qui doit forcément arriver.
      example: Leur rupture était fatale.
      synonyms: [inévitable, inéluctable]
      antonyms: [évitable]
- lemma: favoriser
  category: v.
  senses:
    - definition: Aider au développement de.
      example: La marche favorise la digestion.
      synonyms: [faciliter, stimuler, aider]
      antonyms: [entraver, freiner]
    - definition: Traiter mieux que les autres.
      example: L'arbitre a favorisé l'équipe locale.
      synonyms: [avantager, privilégier]
      antonyms: [défavoriser, désavantager]
- lemma: féliciter
  category: v.
  etymology: Du bas latin felicitare, « rendre heureux ».
  senses:
    - definition: Adresser des compliments à.
      example: Le jury a félicité la candidate.
      synonyms: [complimenter, congratuler, applaudir]
      antonyms: [blâmer]
    - definition: Être heureux de.
      example: Je me félicite de ce choix.
      labels: [pronominal]
      synonyms: [se réjouir, se louer]
      antonyms: [se repentir]
- lemma: féroce
  category: adj.
  etymology: Du latin ferox, « fougueux ».
  senses:
    - definition: Qui tue par instinct.
      example: Le tigre est une bête féroce.
      synonyms: [sanguinaire, sauvage]
      antonyms: [inoffensif]
    - definition: D'une dureté sans pitié.
      example: La concurrence est féroce.
      synonyms: [impitoyable, acharné, implacable]
- lemma: flatter
  category: v.
  senses:
    - definition: Louer avec excès pour plaire.
      example: Il flatte ses supérieurs.
      synonyms: [aduler, encenser, courtiser, flagorner (litt.)]
      antonyms: [critiquer]
    - definition: Faire plaisir à l'amour-propre de.
      example: Votre confiance me flatte.
      synonyms: [honorer, toucher]
      antonyms: [vexer]
    - definition: Faire paraître plus beau.
      example: Ce portrait le flatte.
      synonyms: [avantager, embellir]
      antonyms: [enlaidir]
- lemma: formidable
  category: adj.
  etymology: Du latin formidabilis, « redoutable ».
  senses:
    - definition: Qui suscite l'enthousiasme.
      example: Nous avons passé des vacances formidables.
      synonyms: [merveilleux, extraordinaire, sensationnel, génial (fam.)]
      antonyms: [épouvantable]
    - definition: D'une force ou d'une taille hors du commun.
      example: Une formidable explosion retentit.
      synonyms: [énorme, terrible, prodigieux]
- lemma: fouiller
  category: v.
  senses:
    - definition: Explorer minutieusement pour trouver quelque chose.
      example: Les douaniers ont fouillé la voiture.
      synonyms: [inspecter, examiner]
    - definition: Chercher en remuant des objets.
      example: Qui a fouillé dans mon tiroir ?
      synonyms: [fureter, farfouiller (fam.), fouiner (fam.)]
- lemma: fréquenter
  category: v.
  etymology: Du latin frequentare.
  senses:
    - definition: Aller souvent dans un lieu.
      example: Il fréquente les librairies du quartier.
      synonyms: [hanter (litt.), courir]
      antonyms: [déserter]
    - definition: Voir régulièrement quelqu'un.
      example: Elle fréquente des artistes.
      synonyms: [côtoyer, voir, coudoyer (litt.)]
      antonyms: [éviter]
- lemma: gai
  category: adj.
  senses:
    - definition: Qui est de bonne humeur.
      example: Elle est toujours gaie le matin.
      synonyms: [joyeux, enjoué, jovial, guilleret]
      antonyms: [triste, morose]
    - definition: Qui met de bonne humeur.
      example: Choisissez des couleurs gaies.
      synonyms: [vif, riant, éclatant]
      antonyms: [terne]
- lemma: garantir
  category: v.
  senses:
    - definition: Donner pour certain, sous sa responsabilité.
      example: Je vous garantis que tout sera prêt.
      synonyms: [assurer, certifier, promettre]
    - definition: Mettre à l'abri.
      example: Cet auvent nous garantit de la pluie.
      synonyms: [protéger, préserver, abriter]
- lemma: généreux
  category: adj.
  etymology: Du latin generosus, « de bonne race ».
  senses:
    - definition: Qui donne volontiers et sans compter.
      example: Un généreux mécène a payé les travaux.
      synonyms: [charitable, munificent (litt.)]
      antonyms: [avare]
    - definition: Qui montre de la grandeur d'âme.
      example: Pardonner fut un geste généreux.
      synonyms: [noble, magnanime, chevaleresque]
      antonyms: [mesquin]
    - definition: Qui dépasse la mesure ordinaire.
      example: Les portions sont généreuses.
      synonyms: [copieux, abondant, plantureux]
      antonyms: [maigre]
- lemma: gigantesque
  category: adj.
  etymology: De l'italien gigantesco.
  senses:
    - definition: Qui dépasse de très loin les dimensions ordinaires.
      example: Le chantier est gigantesque.
      synonyms: [immense, colossal, énorme, titanesque]
      antonyms: [minuscule]
- lemma: gonfler
  category: v.
  etymology: Du latin conflare, « souffler ».
  senses:
    - definition: Remplir d'air ou de gaz.
      example: Il gonfle les pneus de son vélo.
      antonyms: [dégonfler]
    - definition: Augmenter de volume.
      example: Sa cheville a gonflé.
      synonyms: [enfler, grossir]
      antonyms: [désenfler]
    - definition: Présenter comme plus élevé qu'en réalité.
      example: Ils ont gonflé les chiffres.
      labels: [figuré]
      synonyms: [exagérer, grossir, surestimer]
      antonyms: [minimiser]
- lemma: goûter
  category: v.
  etymology: Du latin gustare.
  senses:
    - definition: Prendre un peu d'un aliment pour en juger la saveur.
      example: Goûte cette sauce avant de la saler.
      synonyms: [essayer, tester]
    - definition: Éprouver avec plaisir.
      example: Nous goûtions le calme du soir.
      labels: [soutenu]
      synonyms: [savourer, apprécier, aimer]
    - definition: Prendre une collation l'après-midi.
      example: Les enfants goûtent en rentrant de l'école.
- lemma: gracieux
  category: adj.
  etymology: Du latin gratiosus.
  senses:
    - definition: Qui charme par son aisance et son élégance.
      example: Elle fit un geste gracieux.
      synonyms: [élégant, harmonieux, charmant]
      antonyms: [disgracieux, gauche]
    - definition: Accordé sans contrepartie.
      example: Le plan de la ville est remis à titre gracieux.
      labels: [soutenu]
      synonyms: [gratuit]
- lemma: grossier
  category: adj.
  senses:
    - definition: Qui offense la politesse.
      example: Il a été grossier avec la serveuse.
      synonyms: [impoli, insolent, discourtois, malpoli (fam.)]
      antonyms: [poli, courtois]
    - definition: Fait sans finesse ni précision.
      example: Ce n'est qu'un dessin grossier.
      synonyms: [sommaire, rudimentaire, approximatif]
      antonyms: [soigné]
    - definition: Qui saute aux yeux.
      example: C'est une erreur grossière.
      synonyms: [flagrant, énorme, criant]
- lemma: guérir
  category: v.
  senses:
    - definition: Retrouver la santé.
      example: Avec du repos, elle guérira vite.
      synonyms: [se rétablir, se remettre, récupérer]
    - definition: Délivrer d'une maladie ou d'un mal.
      example: Ce traitement l'a guéri.
      synonyms: [rétablir, sauver]
- lemma: habile
  category: adj.
  etymology: Du latin habilis, « maniable ».
  senses:
    - definition: Qui agit avec adresse ou intelligence.
      example: C'est un artisan habile.
      synonyms: [adroit, compétent, ingénieux]
      antonyms: [maladroit, malhabile]
- lemma: habituel
  category: adj.
  senses:
    - definition: Qui revient presque toujours de la même façon.
      example: Il a pris son chemin habituel.
      synonyms: [ordinaire, coutumier, accoutumé (sout.)]
      antonyms: [inhabituel, exceptionnel]
- lemma: haïr
  category: v.
  senses:
    - definition: Éprouver une aversion violente pour.
      example: Elle hait le mensonge.
      synonyms: [détester, exécrer (sout.), abhorrer (litt.), abominer (litt.)]
      antonyms: [aimer, adorer]
- lemma: hardi
  category: adj.
  senses:
    - definition: Qui ose sans se laisser intimider.
      example: De hardis navigateurs ont franchi le cap.
      synonyms: [audacieux, intrépide, courageux, téméraire]
      antonyms: [timoré]
    - definition: Qui rompt avec les usages.
      example: L'architecte a fait un choix hardi.
      synonyms: [osé, audacieux, novateur]
      antonyms: [banal]
- lemma: heurter
  category: v.
  senses:
    - definition: Entrer brutalement en contact avec.
      example: La voiture a heurté un arbre.
      synonyms: [percuter, emboutir, tamponner]
    - definition: Contrarier quelqu'un dans ses sentiments.
      example: Ses propos ont heurté l'auditoire.
      labels: [figuré]
      synonyms: [choquer, blesser, froisser, offenser]
    - definition: Rencontrer un obstacle.
      example: Elle s'est heurtée à un refus.
      labels: [pronominal]
- lemma: honteux
  category: adj.
  senses:
    - definition: Qui déshonore.
      example: Sa conduite est honteuse.
      synonyms: [indigne, scandaleux, ignoble, infâme]
      antonyms: [honorable]
    - definition: Qui rougit de sa faute.
      example: Il est honteux d'avoir menti.
      synonyms: [confus, penaud, gêné]
      antonyms: [fier]
- lemma: humble
  category: adj.
  etymology: Du latin humilis, « près du sol ».
  senses:
    - definition: Qui ne se met pas en avant.
      example: Il reste humble dans la victoire.
      synonyms: [modeste, simple, effacé]
      antonyms: [orgueilleux]
    - definition: Sans éclat ni richesse.
      example: Elle est d'origine humble.
      synonyms: [modeste, pauvre]
      antonyms: [illustre]
- lemma: imiter
  category: v.
  etymology: Du latin imitari.
  senses:
    - definition: Reproduire les gestes ou la manière de quelqu'un.
      example: Il imite son professeur à merveille.
      synonyms: [mimer, singer, parodier, copier]
    - definition: Faire une copie qui passe pour l'original.
      example: Elle a imité ma signature.
      synonyms: [contrefaire, reproduire, copier]
- lemma: inattendu
  category: adj.
  senses:
    - definition: Qui surprend parce que rien ne l'annonçait.
      example: J'ai reçu une visite inattendue.
      synonyms: [imprévu, inopiné, surprenant]
      antonyms: [prévisible]
- lemma: indifférent
  category: adj.
  etymology: Du latin indifferens.
  senses:
    - definition: Que rien ne touche ni n'intéresse.
      example: Il reste indifférent à nos prières.
      synonyms: [insensible, sourd, fermé]
      antonyms: [sensible]
    - definition: Qui n'importe pas plus qu'autre chose.
      example: Le choix du jour m'est indifférent.
      synonyms: [égal]
- lemma: indispensable
  category: adj.
  senses:
    - definition: Dont on ne peut se passer.
      example: L'eau est indispensable à la vie.
      synonyms: [nécessaire, essentiel]
      antonyms: [superflu, inutile]
- lemma: infini
  category: adj.
  etymology: Du latin infinitus.
  senses:
    - definition: Qui n'a pas de limites ou semble n'en pas avoir.
      example: Elle a une patience infinie.
      synonyms: [illimité, immense, inépuisable, extrême]
      antonyms: [limité]
- lemma: innocent
  category: adj.
  etymology: Du latin innocens, « qui ne nuit pas ».
  senses:
    - definition: Qui n'a pas commis ce dont on l'accuse.
      example: Le tribunal l'a reconnu innocent.
      antonyms: [coupable]
    - definition: Qui ignore le mal.
      example: L'enfant posait sur nous un regard innocent.
      synonyms: [candide, ingénu, pur]
    - definition: Sans intention de nuire.
      example: Ce n'était qu'une plaisanterie innocente.
      synonyms: [inoffensif, anodin]
      antonyms: [malveillant]
- lemma: instruire
  category: v.
  etymology: Du latin instruere, « équiper ».
  senses:
    - definition: Donner des connaissances à.
      example: L'école instruit les enfants.
      synonyms: [former, éduquer]
    - definition: Mettre au courant.
      example: On l'a instruit de nos intentions.
      labels: [soutenu]
      synonyms: [informer, avertir, aviser]
    - definition: Rassembler les éléments d'une affaire avant son jugement.
      example: La juge instruit ce dossier depuis un an.
- lemma: intense
  category: adj.
  etymology: Du latin intensus, « tendu ».
  senses:
    - definition: Qui agit avec une grande force.
      example: Il fait un froid intense.
      synonyms: [vif, extrême, violent]
      antonyms: [faible, modéré]
- lemma: intime
  category: adj.
  etymology: Du latin intimus, « le plus intérieur ».
  senses:
    - definition: Lié par une étroite affection.
      example: C'est un ami intime.
      synonyms: [proche]
    - definition: Strictement personnel.
      example: Elle ne parle pas de sa vie intime.
      synonyms: [privé, personnel]
      antonyms: [public]
    - definition: Qui tient au plus profond de l'être.
      example: J'en ai la conviction intime.
      synonyms: [profond]
- lemma: irriter
  category: v.
  etymology: Du latin irritare.
  senses:
    - definition: Provoquer l'impatience ou la colère de.
      example: Ses retards m'irritent.
      synonyms: [agacer, énerver, exaspérer, horripiler]
      antonyms: [apaiser]
    - definition: Causer une légère inflammation à.
      example: La fumée irrite les yeux.
      synonyms: [piquer, brûler, enflammer]
- lemma: jaillir
  category: v.
  senses:
    - definition: Sortir avec force, en parlant d'un liquide ou d'une lumière.
      example: L'eau jaillit du rocher.
      synonyms: [gicler, surgir]
    - definition: Se manifester soudain.
      example: Une idée jaillit dans son esprit.
      labels: [figuré]
      synonyms: [surgir, naître, éclore]
- lemma: jaloux
  category: adj.
  senses:
    - definition: Qui souffre des avantages d'autrui.
      example: Il est jaloux du succès de son frère.
      synonyms: [envieux]
    - definition: Qui craint l'infidélité de l'être aimé.
      example: Son mari jaloux l'épie sans cesse.
      synonyms: [possessif, soupçonneux, ombrageux]
      antonyms: [confiant]
- lemma: las
  category: adj.
  etymology: Du latin lassus.
  senses:
    - definition: Qui n'a plus la force d'agir.
      example: Elle se sentait lasse après le voyage.
      labels: [soutenu]
      synonyms: [fatigué, épuisé, fourbu]
      antonyms: [dispos]
    - definition: Qui ne supporte plus quelque chose.
      example: Je suis las de ces querelles.
      labels: [soutenu]
      synonyms: [fatigué, dégoûté]
- lemma: loger
  category: v.
  senses:
    - definition: Avoir sa demeure quelque part.
      example: Il loge chez sa tante.
      synonyms: [habiter, demeurer, résider, séjourner]
    - definition: Donner un toit à.
      example: Nous pouvons loger six personnes.
      synonyms: [héberger, accueillir, abriter]
    - definition: Faire tenir dans un espace.
      example: Où loger toutes ces valises ?
      synonyms: [mettre, placer, caser (fam.)]
- lemma: lointain
  category: adj.
  senses:
    - definition: Situé à une grande distance dans l'espace ou le temps.
      example: Cela remonte à une époque lointaine.
      synonyms: [éloigné, reculé, ancien]
      antonyms: [proche, récent]
    - definition: Peu marqué.
      example: Ils n'ont qu'une lointaine ressemblance.
      synonyms: [vague, faible]
      antonyms: [frappant]
- lemma: lumineux
  category: adj.
  etymology: Du latin luminosus.
  senses:
    - definition: Qui émet ou reçoit beaucoup de clarté.
      example: Le salon est très lumineux.
      synonyms: [clair, ensoleillé, éclairé]
      antonyms: [sombre]
    - definition: Qui fait tout comprendre.
      example: Son explication était lumineuse.
      labels: [figuré]
      synonyms: [limpide, clair, éclairant]
      antonyms: [obscur]
- lemma: maigre
  category: adj.
  etymology: Du latin macer.
  senses:
    - definition: Qui a très peu de graisse.
      example: Un chien maigre rôdait dans la cour.
      synonyms: [efflanqué, décharné, squelettique]
      antonyms: [gros, gras]
    - definition: Peu abondant.
      example: Il touche un maigre salaire.
      synonyms: [modeste, médiocre, piètre]
      antonyms: [confortable]
- lemma: malin
  category: adj.
  etymology: Du latin malignus, « méchant ».
  senses:
    - definition: Qui sait se tirer d'affaire par l'astuce.
      example: Il est trop malin pour se faire prendre.
      synonyms: [rusé, astucieux, futé (fam.), débrouillard (fam.)]
      antonyms: [nigaud]
    - definition: Se dit d'une tumeur cancéreuse, capable de s'étendre.
      example: La tumeur n'est pas maligne.
      synonyms: [cancéreux]
      antonyms: [bénin]
- lemma: manifester
  category: v.
  etymology: Du latin manifestare.
  senses:
    - definition: Laisser voir un sentiment ou une intention.
      example: Elle a manifesté son désaccord.
      synonyms: [exprimer, montrer, marquer, afficher]
      antonyms: [cacher]
    - definition: Se rassembler en public pour défendre une cause.
      example: Les étudiants manifestent contre la réforme.
      synonyms: [défiler, protester, se mobiliser]
    - definition: Devenir perceptible.
      example: La maladie se manifeste au bout de trois jours.
      labels: [pronominal]
      synonyms: [apparaître, se déclarer, se révéler]
- lemma: médiocre
  category: adj.
  etymology: Du latin mediocris, « moyen ».
  senses:
    - definition: D'une qualité inférieure à ce qu'on attend.
      example: Ses résultats sont médiocres.
      synonyms: [faible, insuffisant, piètre, quelconque]
      antonyms: [excellent]
