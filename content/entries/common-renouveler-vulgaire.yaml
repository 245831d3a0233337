- lemma: renouveler
  category: v.
  senses:
    - definition: Remplacer ce qui est usé ou ancien.
      example: Il faut renouveler le matériel.
      synonyms: [remplacer, changer, moderniser]
    - definition: Prolonger la validité de.
      example: Ils ont renouvelé le bail.
      synonyms: [reconduire, prolonger, proroger]
      antonyms: [résilier]
    - definition: Faire une fois de plus.
      example: Je vous renouvelle mes excuses.
      synonyms: [réitérer (sout.), répéter]
- lemma: reproduire
  category: v.
  senses:
    - definition: Donner une copie fidèle de.
      example: Il a reproduit ce tableau.
      synonyms: [copier, imiter]
    - definition: Arriver de nouveau.
      example: Cela ne doit pas se reproduire.
      labels: [pronominal]
      synonyms: [se répéter, recommencer, se renouveler]
    - definition: Engendrer des êtres de son espèce.
      example: Les lapins se reproduisent vite.
      labels: [pronominal]
      synonyms: [se multiplier, proliférer]
- lemma: résigner
  category: v.
  etymology: Du latin resignare, « annuler ».
  senses:
    - definition: Accepter sans plus lutter ce qu'on ne peut empêcher.
      example: Il s'est résigné à vendre la maison.
      labels: [pronominal]
      synonyms: [se résoudre, consentir]
- lemma: résumer
  category: v.
  etymology: Du latin resumere, « reprendre ».
  senses:
    - definition: Redire en peu de mots.
      example: Résumez ce chapitre en dix lignes.
      synonyms: [condenser, synthétiser, récapituler, abréger]
      antonyms: [développer]
    - definition: Ne consister qu'en.
      example: Sa vie se résume à son travail.
      labels: [pronominal]
      synonyms: [se réduire, se limiter, se borner]
- lemma: rétablir
  category: v.
  senses:
    - definition: Faire exister ou fonctionner de nouveau.
      example: La police a rétabli l'ordre.
      synonyms: [restaurer, ramener]
    - definition: Retrouver la santé.
      example: Il se rétablit lentement.
      labels: [pronominal]
      synonyms: [guérir, se remettre, récupérer]
      antonyms: [rechuter]
- lemma: retentir
  category: v.
  senses:
    - definition: Se faire entendre avec force.
      example: Un cri retentit dans la nuit.
      synonyms: [résonner, éclater, s'élever]
    - definition: Avoir des effets indirects.
      example: Le manque de sommeil retentit sur l'humeur.
      labels: [figuré]
      synonyms: [se répercuter, influer, rejaillir]
- lemma: revêtir
  category: v.
  senses:
    - definition: Mettre sur soi un habit particulier.
      example: Il revêtit son uniforme.
      synonyms: [endosser, enfiler, mettre, passer]
      antonyms: [ôter]
    - definition: Garnir d'une couche.
      example: On a revêtu les murs de bois.
      synonyms: [recouvrir, couvrir, habiller]
    - definition: Avoir tel aspect.
      example: Cette visite revêt une grande importance.
      labels: [figuré]
      synonyms: [présenter, prendre, avoir]
- lemma: robuste
  category: adj.
  etymology: Du latin robustus, « solide comme le chêne ».
  senses:
    - definition: Qui résiste bien à l'effort, à la maladie ou à l'usure.
      example: Il nous faut un cheval robuste.
      synonyms: [solide, résistant, vigoureux, costaud (fam.)]
      antonyms: [fragile]
- lemma: rude
  category: adj.
  etymology: Du latin rudis, « brut ».
  senses:
    - definition: Difficile à supporter.
      example: L'hiver a été rude.
      synonyms: [dur, rigoureux, pénible, âpre]
      antonyms: [doux]
    - definition: Qui manque de douceur dans ses manières.
      example: C'est un homme rude, mais juste.
      synonyms: [bourru, brusque, sévère]
      antonyms: [affable]
    - definition: Désagréable au toucher.
      example: Cette toile est rude.
      synonyms: [rêche, rugueux, râpeux]
      antonyms: [soyeux]
- lemma: ruiner
  category: v.
  senses:
    - definition: Faire perdre sa fortune à.
      example: Ce procès l'a ruiné.
      synonyms: [appauvrir, dépouiller]
      antonyms: [enrichir]
    - definition: Réduire à néant.
      example: Cette blessure a ruiné ses espoirs.
      labels: [figuré]
      synonyms: [anéantir, détruire, briser]
- lemma: sacré
  category: adj.
  senses:
    - definition: Qui relève du culte et inspire la vénération.
      example: Ce temple est un lieu sacré.
      synonyms: [saint, consacré]
      antonyms: [profane]
    - definition: À quoi l'on ne doit pas porter atteinte.
      example: La liberté est un droit sacré.
      synonyms: [inviolable, intangible]
    - definition: Remarquable en son genre.
      example: Tu as eu une sacrée chance.
      labels: [familier]
      synonyms: [fameux (fam.)]
- lemma: sacrifier
  category: v.
  etymology: Du latin sacrificare.
  senses:
    - definition: Renoncer à une chose au profit d'une autre.
      example: Il a sacrifié sa carrière pour ses enfants.
      synonyms: [abandonner, délaisser]
    - definition: Mettre à mort en offrande à une divinité.
      example: Les prêtres sacrifiaient un taureau.
      synonyms: [immoler]
    - definition: S'oublier pour le bien d'autrui.
      example: Elle s'est sacrifiée pour les siens.
      labels: [pronominal]
      synonyms: [se dévouer]
- lemma: sage
  category: adj.
  senses:
    - definition: Qui fait preuve de jugement et de mesure.
      example: Voilà une sage décision.
      synonyms: [judicieux, raisonnable, prudent, sensé]
      antonyms: [insensé]
    - definition: Calme et docile.
      example: Les enfants ont été sages.
      synonyms: [obéissant, tranquille, gentil]
      antonyms: [turbulent]
- lemma: sain
  category: adj.
  etymology: Du latin sanus.
  senses:
    - definition: Exempt de maladie.
      example: Le troupeau est sain.
      synonyms: [bien portant]
      antonyms: [malade]
    - definition: Bon pour l'organisme.
      example: Le climat y est très sain.
      synonyms: [salubre, salutaire, vivifiant]
      antonyms: [malsain]
    - definition: Conforme à la raison.
      example: Elle a un jugement sain.
      synonyms: [sensé, juste]
      antonyms: [faux]
- lemma: séduire
  category: v.
  etymology: Du latin seducere, « emmener à l'écart ».
  senses:
    - definition: Plaire vivement à.
      example: Ce projet a séduit le jury.
      synonyms: [charmer, conquérir, captiver, enchanter]
      antonyms: [rebuter]
    - definition: Éveiller l'amour ou le désir de.
      example: Il cherche à séduire sa voisine.
      synonyms: [charmer, conquérir, envoûter]
- lemma: semer
  category: v.
  etymology: Du latin seminare.
  senses:
    - definition: Mettre des graines en terre.
      example: On sème les radis au printemps.
    - definition: Faire naître un peu partout.
      example: Cette rumeur a semé la panique.
      labels: [figuré]
      synonyms: [répandre, propager, jeter]
    - definition: Se débarrasser d'un poursuivant en allant plus vite.
      example: Le voleur a semé les policiers.
      labels: [familier]
      synonyms: [distancer, lâcher]
- lemma: sévère
  category: adj.
  etymology: Du latin severus.
  senses:
    - definition: Sans indulgence.
      example: Ce professeur est sévère.
      synonyms: [strict, dur, exigeant, intransigeant]
      antonyms: [indulgent]
    - definition: Sans ornement ni gaieté.
      example: Le couvent présente une façade sévère.
      synonyms: [austère, dépouillé, froid]
      antonyms: [riant]
    - definition: Grave par son ampleur.
      example: L'armée a subi des pertes sévères.
      synonyms: [lourd, grave, sérieux]
      antonyms: [léger]
- lemma: sincère
  category: adj.
  etymology: Du latin sincerus, « pur ».
  senses:
    - definition: Qui dit ce qu'il pense vraiment.
      example: Sois sincère avec moi.
      synonyms: [franc, honnête, loyal]
      antonyms: [hypocrite]
    - definition: Réellement éprouvé.
      example: Son repentir est sincère.
      synonyms: [authentique, vrai, réel]
      antonyms: [feint]
- lemma: solennel
  category: adj.
  etymology: Du latin sollemnis.
  senses:
    - definition: Accompli en public avec apparat.
      example: L'ouverture solennelle aura lieu demain.
      synonyms: [officiel]
    - definition: D'une gravité imposante.
      example: Il prit un ton solennel.
      synonyms: [grave, cérémonieux, pompeux (péj.)]
      antonyms: [familier]
- lemma: solliciter
  category: v.
  etymology: Du latin sollicitare, « agiter ».
  senses:
    - definition: Demander avec déférence.
      example: Je sollicite un entretien.
      synonyms: [demander, requérir (sout.)]
    - definition: Faire appel à.
      example: Cet exercice sollicite les muscles du dos.
      synonyms: [mobiliser, stimuler, activer]
- lemma: soucier
  category: v.
  senses:
    - definition: Accorder de l'importance ou de l'attention à.
      example: Elle se soucie peu des critiques.
      labels: [pronominal]
      synonyms: [se préoccuper, s'inquiéter]
      antonyms: [se moquer]
- lemma: soulager
  category: v.
  senses:
    - definition: Rendre un mal moins pénible.
      example: Ce cachet soulage la migraine.
      synonyms: [calmer, apaiser, atténuer]
      antonyms: [aggraver]
    - definition: Débarrasser d'une charge ou d'une inquiétude.
      example: Ta réponse me soulage.
      synonyms: [rassurer, tranquilliser, réconforter]
      antonyms: [accabler]
- lemma: souligner
  category: v.
  senses:
    - definition: Tirer un trait sous.
      example: Soulignez les verbes en rouge.
    - definition: Attirer l'attention sur.
      example: Le rapport souligne l'urgence d'agir.
      synonyms: [signaler, relever, rappeler, marquer]
      antonyms: [minimiser]
- lemma: souple
  category: adj.
  etymology: Du latin supplex, « suppliant ».
  senses:
    - definition: Qui se plie facilement sans casser.
      example: L'osier est un bois souple.
      synonyms: [flexible, élastique]
      antonyms: [rigide, raide]
    - definition: Qui s'adapte aux circonstances.
      example: Notre directrice est assez souple.
      labels: [figuré]
      synonyms: [accommodant, conciliant, arrangeant]
      antonyms: [intransigeant]
- lemma: spécifique
  category: adj.
  senses:
    - definition: Propre à une chose, à l'exclusion des autres.
      example: Chaque métier a son vocabulaire spécifique.
      synonyms: [particulier, propre, caractéristique]
      antonyms: [général, commun]
- lemma: succéder
  category: v.
  etymology: Du latin succedere, « venir à la place de ».
  senses:
    - definition: Venir après, ou prendre la place de quelqu'un.
      example: Elle succède à son père à la tête de l'usine.
      antonyms: [précéder]
    - definition: Venir l'un après l'autre.
      example: Les averses se succèdent depuis ce matin.
      labels: [pronominal]
      synonyms: [se suivre, s'enchaîner]
- lemma: supplier
  category: v.
  etymology: Du latin supplicare.
  senses:
    - definition: Demander avec humilité et insistance.
      example: Je vous supplie de m'écouter.
      synonyms: [implorer, conjurer (sout.), prier, adjurer (sout.)]
- lemma: surgir
  category: v.
  etymology: Du latin surgere, « se lever ».
  senses:
    - definition: Apparaître brusquement.
      example: Un cerf a surgi du bois.
      synonyms: [jaillir, sortir, émerger, déboucher]
      antonyms: [disparaître]
- lemma: surmonter
  category: v.
  senses:
    - definition: Venir à bout d'une difficulté par un effort.
      example: Elle a surmonté sa peur.
      synonyms: [vaincre, dominer, maîtriser, dompter]
    - definition: Être placé au-dessus de.
      example: Un dôme surmonte l'édifice.
      synonyms: [coiffer, couronner, dominer]
- lemma: susceptible
  category: adj.
  senses:
    - definition: Qui se vexe facilement.
      example: Ne le taquine pas, il est susceptible.
      synonyms: [ombrageux, chatouilleux, irritable]
    - definition: Qui peut éventuellement faire ou subir quelque chose.
      example: Cette offre est susceptible de vous intéresser.
      synonyms: [capable]
- lemma: suspendre
  category: v.
  etymology: Du latin suspendere.
  senses:
    - definition: Fixer par le haut, sans appui au sol.
      example: Suspends ta veste dans l'entrée.
      synonyms: [accrocher]
      antonyms: [décrocher]
    - definition: Arrêter pour un temps.
      example: Le président a suspendu la séance.
      synonyms: [interrompre, arrêter, ajourner]
      antonyms: [reprendre]
    - definition: Écarter provisoirement de ses fonctions.
      example: Le joueur a été suspendu pour trois matchs.
      synonyms: [exclure]
- lemma: sympathique
  category: adj.
  senses:
    - definition: Qui attire d'emblée la bienveillance.
      example: Ton frère est très sympathique.
      synonyms: [aimable, agréable, avenant, sympa (fam.)]
      antonyms: [antipathique]
- lemma: témoigner
  category: v.
  senses:
    - definition: Déclarer ce qu'on a vu ou entendu, notamment en justice.
      example: Elle a témoigné au procès.
      synonyms: [déposer]
    - definition: Faire paraître un sentiment.
      example: Il nous a témoigné sa gratitude.
      synonyms: [manifester, exprimer, montrer, marquer]
    - definition: Être le signe ou la preuve de.
      example: Ces ruines témoignent d'un riche passé.
- lemma: timide
  category: adj.
  etymology: Du latin timidus, « craintif ».
  senses:
    - definition: Qui manque d'assurance devant les autres.
      example: Cet enfant timide n'ose pas répondre.
      synonyms: [craintif, réservé, timoré, farouche]
      antonyms: [hardi, effronté]
    - definition: Qui manque de vigueur.
      example: On note une timide reprise.
      synonyms: [faible, léger, modeste]
      antonyms: [franc]
- lemma: tourmenter
  category: v.
  senses:
    - definition: Faire souffrir sans répit, surtout moralement.
      example: Le remords le tourmente.
      synonyms: [ronger, torturer, tenailler, hanter]
      antonyms: [apaiser]
    - definition: Se faire beaucoup de souci.
      example: Ne te tourmente pas pour si peu.
      labels: [pronominal]
      synonyms: [s'inquiéter, se tracasser, s'alarmer]
- lemma: tracer
  category: v.
  senses:
    - definition: Représenter par des lignes.
      example: Tracez un cercle au compas.
      synonyms: [dessiner]
    - definition: Indiquer ou ouvrir une voie.
      example: Ces pionnières ont tracé le chemin.
      synonyms: [ouvrir, frayer, baliser]
- lemma: tragique
  category: adj.
  etymology: Du latin tragicus.
  senses:
    - definition: Qui bouleverse par son caractère funeste.
      example: Il a connu une fin tragique.
      synonyms: [dramatique, terrible, effroyable]
      antonyms: [heureux]
    - definition: Propre au théâtre qui peint les grands malheurs.
      example: Racine est un poète tragique.
      antonyms: [comique]
- lemma: transporter
  category: v.
  etymology: Du latin transportare.
  senses:
    - definition: Déplacer d'un lieu à un autre.
      example: Ce camion transporte des fruits.
      synonyms: [acheminer, convoyer, véhiculer, charrier]
    - definition: Soulever d'une vive émotion.
      example: Ce concert a transporté le public.
      labels: [soutenu]
      synonyms: [enthousiasmer, ravir, exalter]
- lemma: tremper
  category: v.
  etymology: Du latin temperare, « mélanger ».
  senses:
    - definition: Plonger dans un liquide.
      example: Il trempe son pain dans la soupe.
      synonyms: [plonger]
    - definition: Mouiller entièrement.
      example: L'averse a trempé nos vêtements.
      synonyms: [mouiller, imbiber]
      antonyms: [sécher]
    - definition: Être mêlé à une affaire louche.
      example: Il aurait trempé dans ce trafic.
      labels: [figuré]
- lemma: triompher
  category: v.
  etymology: Du latin triumphare.
  senses:
    - definition: L'emporter de façon éclatante.
      example: Notre équipe a triomphé en finale.
      synonyms: [gagner, vaincre, s'imposer]
      antonyms: [perdre]
    - definition: Montrer bruyamment sa joie d'avoir réussi.
      example: Ne triomphe pas trop vite.
      synonyms: [jubiler, exulter, pavoiser (fam.)]
- lemma: vaincre
  category: v.
  etymology: Du latin vincere.
  senses:
    - definition: L'emporter sur un adversaire.
      example: Ils ont vaincu les tenants du titre.
      synonyms: [battre, défaire (sout.), terrasser, écraser]
    - definition: Venir à bout de.
      example: Il a vaincu sa timidité.
      labels: [figuré]
      synonyms: [surmonter, dominer, maîtriser]
- lemma: vanter
  category: v.
  senses:
    - definition: Parler très favorablement de.
      example: Le guide vante la beauté du site.
      synonyms: [louer, célébrer, exalter]
      antonyms: [dénigrer]
    - definition: Tirer gloire de mérites réels ou inventés.
      example: Il se vante d'avoir tout prévu.
      labels: [pronominal]
      synonyms: [se targuer (sout.), se flatter, se glorifier]
- lemma: venger
  category: v.
  etymology: Du latin vindicare, « réclamer en justice ».
  senses:
    - definition: Réparer une offense en punissant son auteur.
      example: Il a juré de venger cet affront.
      synonyms: [laver, réparer]
      antonyms: [pardonner]
    - definition: Rendre le mal qu'on a subi.
      example: Humiliée, elle attendait l'heure de se venger.
      labels: [pronominal]
- lemma: vider
  category: v.
  senses:
    - definition: Ôter tout le contenu de.
      example: Nous avons vidé le grenier.
      synonyms: [débarrasser, déblayer]
      antonyms: [remplir]
    - definition: Ôter toute énergie à.
      example: Cette journée m'a vidé.
      labels: [familier]
      synonyms: [épuiser, exténuer, lessiver (fam.)]
- lemma: vigoureux
  category: adj.
  senses:
    - definition: Plein de force et de santé.
      example: C'est un vieillard encore vigoureux.
      synonyms: [robuste, solide, fort, vaillant]
      antonyms: [chétif]
    - definition: Mené avec énergie.
      example: Elle a opposé une vigoureuse résistance.
      synonyms: [énergique, ferme, farouche]
      antonyms: [mou]
- lemma: visible
  category: adj.
  etymology: Du latin visibilis.
  senses:
    - definition: Que l'œil peut percevoir.
      example: La cicatrice est à peine visible.
      synonyms: [apparent, perceptible, discernable]
      antonyms: [invisible]
    - definition: Qui se constate aisément.
      example: Il nous écoutait avec un plaisir visible.
      synonyms: [évident, manifeste, flagrant]
      antonyms: [secret]
- lemma: vulgaire
  category: adj.
  etymology: Du latin vulgaris, « commun ».
  senses:
    - definition: Qui choque par son manque de distinction.
      example: Ses plaisanteries sont vulgaires.
      synonyms: [grossier, trivial, ordurier]
      antonyms: [distingué, raffiné]
    - definition: Qui n'a rien de particulier.
      example: Ce n'est qu'un vulgaire caillou.
      synonyms: [simple, banal]
