- lemma: abaisser
  category: v.
  senses:
    - definition: Ramener à un niveau moins élevé.
      example: La banque abaisse ses taux.
      synonyms: [réduire, diminuer]
      antonyms: [relever, augmenter]
    - definition: Perdre sa dignité.
      example: Je ne m'abaisserai pas à mentir.
      labels: [pronominal]
      synonyms: [s'avilir, s'humilier]
- lemma: abondant
  category: adj.
  etymology: Du latin abundans.
  senses:
    - definition: Qui existe en grande quantité.
      example: La nourriture était abondante.
      synonyms: [copieux, plantureux]
      antonyms: [rare, maigre]
- lemma: aborder
  category: v.
  senses:
    - definition: Commencer à traiter un sujet.
      example: Nous aborderons ce point demain.
      synonyms: [évoquer, traiter, examiner]
      antonyms: [éluder]
    - definition: Aller vers quelqu'un pour lui parler.
      example: Un inconnu m'a abordé dans la rue.
      synonyms: [accoster, interpeller, approcher]
    - definition: Atteindre le rivage.
      example: Le voilier aborda dans une crique.
      synonyms: [accoster]
      antonyms: [appareiller]
- lemma: aboutir
  category: v.
  senses:
    - definition: Avoir pour terme ou pour résultat.
      example: Ce sentier aboutit à la plage.
      synonyms: [mener, conduire, arriver]
    - definition: Avoir une issue heureuse.
      example: Les négociations ont abouti.
      synonyms: [réussir]
      antonyms: [échouer]
- lemma: abriter
  category: v.
  senses:
    - definition: Protéger des intempéries ou d'un danger.
      example: La haie abrite le potager du vent.
      synonyms: [protéger, préserver]
    - definition: Servir de lieu d'accueil à.
      example: Ce château abrite un musée.
      synonyms: [accueillir, héberger, renfermer]
- lemma: absorber
  category: v.
  etymology: Du latin absorbere, « engloutir ».
  senses:
    - definition: Laisser pénétrer et retenir en soi.
      example: Le sable absorbe l'eau.
      synonyms: [boire, pomper]
      antonyms: [rejeter]
    - definition: Manger ou boire.
      example: Le malade n'a rien absorbé depuis hier.
      synonyms: [avaler, ingérer, prendre]
    - definition: Occuper entièrement.
      example: Son travail l'absorbe.
      labels: [figuré]
      synonyms: [accaparer, occuper, monopoliser]
- lemma: absurde
  category: adj.
  etymology: Du latin absurdus, « discordant ».
  senses:
    - definition: Contraire à la logique ou au bon sens.
      example: Cette idée est absurde.
      synonyms: [insensé, aberrant, saugrenu, ridicule]
      antonyms: [sensé, logique]
- lemma: abuser
  category: v.
  senses:
    - definition: Profiter d'une chose avec excès.
      example: Il abuse de notre patience.
      synonyms: [profiter, mésuser (litt.)]
    - definition: Dépasser la mesure.
      example: Deux heures de retard, tu abuses !
      synonyms: [exagérer, charrier (fam.)]
    - definition: Induire en erreur.
      example: Ses belles paroles n'abusent personne.
      labels: [soutenu]
      synonyms: [tromper, duper, leurrer, berner]
      antonyms: [détromper]
- lemma: accabler
  category: v.
  senses:
    - definition: Faire peser une charge ou une peine excessive sur.
      example: Cette nouvelle l'a accablé.
      synonyms: [abattre, anéantir, atterrer, terrasser]
      antonyms: [réconforter]
    - definition: Établir lourdement la culpabilité de.
      example: Tous les témoignages l'accablent.
      synonyms: [accuser, incriminer, condamner]
      antonyms: [disculper]
- lemma: admirable
  category: adj.
  etymology: Du latin admirabilis.
  senses:
    - definition: Qui émerveille par sa beauté ou sa valeur.
      example: Elle a montré un courage admirable.
      synonyms: [remarquable, magnifique, exemplaire, extraordinaire]
      antonyms: [lamentable]
- lemma: aigu
  category: adj.
  etymology: Du latin acutus, « pointu ».
  senses:
    - definition: Haut dans l'échelle des sons.
      example: Elle poussa un cri aigu.
      synonyms: [perçant, strident, suraigu]
      antonyms: [grave]
    - definition: Vif et intense, en parlant d'une douleur.
      example: Il ressent une douleur aiguë.
      synonyms: [vif, intense, violent]
      antonyms: [sourd]
    - definition: Terminé en pointe.
      example: L'aigle a des serres aiguës.
      synonyms: [pointu, acéré, effilé]
      antonyms: [émoussé]
- lemma: aisé
  category: adj.
  senses:
    - definition: Qui se fait sans peine.
      example: La tâche n'est pas aisée.
      synonyms: [facile, simple, commode]
      antonyms: [difficile, malaisé]
    - definition: Qui vit dans le confort matériel.
      example: Il vient d'une famille aisée.
      synonyms: [fortuné, riche, nanti]
      antonyms: [pauvre]
- lemma: amer
  category: adj.
  etymology: Du latin amarus.
  senses:
    - definition: Qui a la saveur rude du café noir ou de l'endive.
      example: Ce sirop est très amer.
      synonyms: [âcre]
      antonyms: [doux]
    - definition: Qui cause ou exprime une tristesse mêlée de rancœur.
      example: Ce fut une amère déception.
      labels: [figuré]
      synonyms: [cruel, douloureux, cuisant]
- lemma: apaiser
  category: v.
  senses:
    - definition: Ramener au calme.
      example: Sa voix apaise l'enfant.
      synonyms: [calmer, rassurer, tranquilliser]
      antonyms: [énerver]
    - definition: Rendre moins vif.
      example: Ce baume apaise la douleur.
      synonyms: [soulager, atténuer, adoucir]
      antonyms: [aviver]
- lemma: approuver
  category: v.
  etymology: Du latin approbare.
  senses:
    - definition: Juger bon ou louable.
      example: J'approuve votre décision.
      synonyms: [soutenir, appuyer, cautionner]
      antonyms: [désapprouver, blâmer]
    - definition: Donner son accord officiel à.
      example: Le conseil a approuvé le budget.
      synonyms: [adopter, valider, ratifier, entériner]
      antonyms: [rejeter]
- lemma: ardent
  category: adj.
  etymology: Du latin ardens, « brûlant ».
  senses:
    - definition: Plein de passion.
      example: C'est un ardent défenseur de la liberté.
      synonyms: [fervent, passionné, fougueux]
      antonyms: [tiède]
    - definition: Qui brûle ou chauffe fortement.
      example: Nous marchions sous un soleil ardent.
      synonyms: [brûlant, torride]
- lemma: artificiel
  category: adj.
  etymology: Du latin artificialis.
  senses:
    - definition: Produit par la technique et non par la nature.
      example: Ce tissu est en fibres artificielles.
      synonyms: [synthétique]
      antonyms: [naturel]
    - definition: Qui manque de spontanéité.
      example: Sa gaieté semble artificielle.
      synonyms: [factice, forcé, affecté, feint]
      antonyms: [sincère]
- lemma: aspirer
  category: v.
  etymology: Du latin aspirare, « souffler vers ».
  senses:
    - definition: Attirer un fluide en faisant le vide.
      example: La pompe aspire l'eau de la cave.
      synonyms: [pomper, absorber]
      antonyms: [refouler]
    - definition: Porter ses désirs vers.
      example: Elle aspire à une vie plus calme.
      synonyms: [tendre]
      antonyms: [renoncer]
- lemma: associer
  category: v.
  etymology: Du latin associare.
  senses:
    - definition: Mettre ensemble.
      example: Ce plat associe le sucré et le salé.
      synonyms: [allier, marier, combiner, unir]
      antonyms: [dissocier]
    - definition: Faire prendre part à.
      example: Elle associe ses employés aux décisions.
      synonyms: [mêler]
      antonyms: [exclure]
    - definition: S'unir pour une action commune.
      example: Ils se sont associés pour ouvrir un café.
      labels: [pronominal]
      synonyms: [s'allier, s'unir, se grouper]
- lemma: attentif
  category: adj.
  senses:
    - definition: Qui écoute ou regarde avec concentration.
      example: Les élèves sont attentifs.
      synonyms: [concentré, appliqué]
      antonyms: [distrait, inattentif]
    - definition: Qui veille au bien-être d'autrui.
      example: C'est un père attentif.
      synonyms: [prévenant, dévoué]
      antonyms: [négligent]
- lemma: avérer
  category: v.
  senses:
    - definition: Apparaître tel à l'expérience.
      example: La tâche s'est avérée difficile.
      labels: [pronominal]
      synonyms: [se révéler, se montrer]
- lemma: avertir
  category: v.
  senses:
    - definition: Informer quelqu'un pour qu'il prenne ses dispositions.
      example: Avertissez-moi de votre arrivée.
      synonyms: [prévenir, informer, aviser (sout.)]
- lemma: banal
  category: adj.
  senses:
    - definition: Qui n'a rien d'original.
      example: C'est une histoire banale.
      synonyms: [ordinaire, commun, courant, quelconque]
      antonyms: [original, extraordinaire]
- lemma: bénéficier
  category: v.
  senses:
    - definition: Avoir l'avantage de.
      example: Vous bénéficiez d'une réduction.
      synonyms: [profiter, jouir, disposer]
      antonyms: [pâtir]
- lemma: bouleverser
  category: v.
  senses:
    - definition: Causer une émotion violente à.
      example: Son récit nous a bouleversés.
      synonyms: [émouvoir, ébranler, secouer, remuer]
    - definition: Changer brutalement et en profondeur.
      example: Cette naissance a bouleversé nos habitudes.
      synonyms: [transformer, révolutionner, perturber, chambouler (fam.)]
- lemma: brutal
  category: adj.
  senses:
    - definition: Qui use de violence.
      example: C'est un homme brutal.
      synonyms: [violent, dur, agressif]
      antonyms: [doux]
    - definition: Qui survient sans transition.
      example: La chute des prix a été brutale.
      synonyms: [brusque, soudain, subit]
      antonyms: [progressif]
- lemma: calculer
  category: v.
  etymology: Du latin calculare.
  senses:
    - definition: Déterminer par des opérations sur des nombres.
      example: Calculez le coût du voyage.
      synonyms: [chiffrer, évaluer, estimer]
    - definition: Régler d'avance en vue d'un effet.
      example: Elle calcule chacun de ses gestes.
      synonyms: [peser, mesurer, préméditer]
      antonyms: [improviser]
- lemma: caractériser
  category: v.
  senses:
    - definition: Constituer le trait distinctif de.
      example: La sobriété caractérise son style.
      synonyms: [définir, distinguer, marquer]
- lemma: circuler
  category: v.
  etymology: Du latin circulari, « former un cercle ».
  senses:
    - definition: Aller et venir sur des voies ou dans un conduit.
      example: On circule mal en ville ce soir.
      synonyms: [rouler, se déplacer, avancer]
      antonyms: [stationner]
    - definition: Passer de personne en personne.
      example: Une rumeur circule.
      synonyms: [courir, se répandre, se propager]
- lemma: combler
  category: v.
  etymology: Du latin cumulare, « amonceler ».
  senses:
    - definition: Remplir un creux ou un manque.
      example: On a comblé le fossé.
      synonyms: [boucher, remblayer, remplir]
      antonyms: [creuser]
    - definition: Satisfaire pleinement.
      example: Ce cadeau l'a comblée.
      synonyms: [ravir, enchanter, satisfaire]
      antonyms: [décevoir]
- lemma: communiquer
  category: v.
  etymology: Du latin communicare, « mettre en commun ».
  senses:
    - definition: Faire connaître ou faire passer.
      example: Nous vous communiquerons les résultats.
      synonyms: [transmettre, donner, annoncer]
      antonyms: [taire]
    - definition: Échanger des idées ou des informations.
      example: Ils communiquent par écrit.
      synonyms: [correspondre, échanger, dialoguer]
    - definition: Être relié par un passage.
      example: Les deux chambres communiquent.
- lemma: compléter
  category: v.
  senses:
    - definition: Ajouter ce qui manque à.
      example: Ce timbre complète ma collection.
      synonyms: [parachever, parfaire, enrichir]
- lemma: compromettre
  category: v.
  etymology: Du latin compromittere.
  senses:
    - definition: Mettre en danger.
      example: Le mauvais temps compromet la récolte.
      synonyms: [menacer]
      antonyms: [assurer, garantir]
    - definition: Nuire à la réputation de.
      example: Ces lettres compromettent le ministre.
      synonyms: [discréditer, déconsidérer, impliquer]
- lemma: confus
  category: adj.
  etymology: Du latin confusus, « mêlé ».
  senses:
    - definition: Qui manque de clarté.
      example: Ses explications sont confuses.
      synonyms: [obscur, vague, nébuleux]
      antonyms: [clair]
    - definition: Embarrassé par sa faute ou par trop d'égards.
      example: Je suis confus de vous avoir fait attendre.
      synonyms: [gêné, honteux, désolé, navré]
- lemma: consoler
  category: v.
  etymology: Du latin consolari.
  senses:
    - definition: Adoucir le chagrin de quelqu'un.
      example: Elle console son fils en larmes.
      synonyms: [réconforter, apaiser, rasséréner (sout.)]
      antonyms: [affliger]
- lemma: consommer
  category: v.
  etymology: Du latin consummare, « achever ».
  senses:
    - definition: Prendre comme aliment ou comme boisson.
      example: Nous consommons peu de viande.
      synonyms: [manger]
    - definition: Employer une ressource qui disparaît à l'usage.
      example: Ce moteur consomme trop d'essence.
      synonyms: [utiliser, brûler, dépenser]
      antonyms: [économiser]
- lemma: constant
  category: adj.
  etymology: Du latin constans, « ferme ».
  senses:
    - definition: Qui ne varie pas ou ne s'interrompt pas.
      example: Ce malade exige une attention constante.
      synonyms: [continuel, permanent, soutenu]
      antonyms: [intermittent]
    - definition: Qui reste ferme dans ses sentiments.
      example: Elle est constante en amitié.
      labels: [soutenu]
      synonyms: [fidèle]
      antonyms: [inconstant]
- lemma: contempler
  category: v.
  etymology: Du latin contemplari, « regarder attentivement ».
  senses:
    - definition: Regarder longuement, avec admiration ou recueillement.
      example: Assis sur la dune, il contemplait la mer.
      synonyms: [admirer, regarder, observer, considérer]
- lemma: contemporain
  category: adj.
  etymology: Du latin contemporaneus.
  senses:
    - definition: Qui appartient à l'époque actuelle.
      example: Elle étudie la société contemporaine.
      synonyms: [actuel, moderne]
      antonyms: [ancien]
    - definition: Qui est de la même époque.
      example: Molière est contemporain de La Fontaine.
- lemma: contraindre
  category: v.
  etymology: Du latin constringere, « serrer ».
  senses:
    - definition: Faire agir quelqu'un contre sa volonté.
      example: La tempête nous a contraints à rentrer.
      synonyms: [obliger, forcer, réduire, condamner]
- lemma: convenable
  category: adj.
  senses:
    - definition: Conforme aux bonnes manières.
      example: Cette tenue n'est pas convenable.
      synonyms: [correct, décent, bienséant (sout.)]
      antonyms: [inconvenant]
    - definition: Qui répond aux besoins.
      example: Cherchons un moment convenable.
      synonyms: [approprié, opportun, propice]
      antonyms: [inopportun]
    - definition: Suffisant, sans plus.
      example: Il touche un salaire convenable.
      synonyms: [acceptable, correct, honnête]
- lemma: correct
  category: adj.
  etymology: Du latin correctus, « redressé ».
  senses:
    - definition: Qui ne comporte pas de faute.
      example: Votre réponse est correcte.
      synonyms: [juste, exact, bon]
      antonyms: [faux, incorrect]
    - definition: Qui respecte les convenances.
      example: Une tenue correcte est exigée.
      synonyms: [convenable, décent]
      antonyms: [inconvenant]
    - definition: D'une qualité moyenne mais suffisante.
      example: Le repas était correct.
      synonyms: [acceptable, honnête, passable]
- lemma: corriger
  category: v.
  etymology: Du latin corrigere, « redresser ».
  senses:
    - definition: Faire disparaître une erreur ou un défaut.
      example: Il reste à corriger quelques phrases.
      synonyms: [rectifier, reprendre, retoucher, réviser]
    - definition: Relever les fautes d'un devoir et le noter.
      example: Le professeur corrige les copies.
      synonyms: [noter, évaluer]
- lemma: courageux
  category: adj.
  senses:
    - definition: Qui fait face au danger malgré la peur.
      example: Un passant courageux a plongé.
      synonyms: [brave, vaillant, intrépide, héroïque]
      antonyms: [lâche, peureux]
    - definition: Qui ne recule pas devant l'effort.
      example: C'est une élève courageuse.
      synonyms: [travailleur, persévérant, tenace]
      antonyms: [paresseux]
- lemma: creuser
  category: v.
  senses:
    - definition: Faire un trou en retirant de la matière.
      example: Ils ont creusé un puits.
      synonyms: [forer, percer]
      antonyms: [combler]
    - definition: Étudier plus à fond.
      example: Il faudrait creuser cette question.
      labels: [figuré]
      synonyms: [approfondir, explorer, fouiller]
      antonyms: [survoler]
- lemma: croiser
  category: v.
  senses:
    - definition: Mettre deux choses l'une en travers de l'autre.
      example: Il croisa les bras.
      antonyms: [décroiser]
    - definition: Passer près de quelqu'un qui va en sens inverse.
      example: J'ai croisé ta sœur au marché.
      synonyms: [rencontrer, apercevoir, voir]
    - definition: Confronter des informations d'origines diverses.
      example: Un journaliste doit croiser ses sources.
      synonyms: [recouper, confronter]
