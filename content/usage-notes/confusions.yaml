- type: confusion
  words: [abjurer, adjurer]
  text: "*Abjurer* une foi, c'est y renoncer ; *adjurer* quelqu'un, c'est le supplier."
- type: other
  words: [aborigène]
  text: "*Aborigène* vient du latin *ab origine*, « depuis l'origine ». Le mot n'a aucun rapport avec *arbre* : *arborigène* est un barbarisme."
- type: confusion
  words: [acception, acceptation]
  text: "Une *acception* est un sens d'un mot ; une *acceptation*, un consentement."
  guide: acception-acceptation
- type: confusion
  words: [accident, incident]
  text: "L'*accident* cause un dommage ; l'*incident* n'est qu'une difficulté passagère."
- type: confusion
  words: [acculer, éculé]
  text: "On est *acculé* quand on ne peut plus reculer ; une plaisanterie *éculée* est usée."
- type: confusion
  words: [adhérence, adhésion]
  text: "L'*adhérence* est physique (*l'adhérence des pneus*) ; l'*adhésion* est un accord ou une inscription."
- type: confusion
  words: [affectif, effectif]
  text: "*Affectif* se rapporte aux sentiments ; *effectif* signifie « réel »."
- type: confusion
  words: [affection, affectation]
  text: "L'*affection* est un attachement ou une maladie ; l'*affectation*, un manque de naturel ou une nomination."
  guide: affection-affectation
- type: confusion
  words: [affermer, affermir]
  text: "On *afferme* une terre en la louant ; on *affermit* son autorité."
- type: confusion
  words: [affleurer, effleurer]
  text: "Une roche *affleure* au niveau du sol ; on *effleure* ce qu'on touche à peine."
- type: confusion
  words: [affliger, infliger]
  text: "*Affliger* quelqu'un, c'est l'attrister ; on lui *inflige* une peine."
- type: confusion
  words: [affluence, influence]
  text: "L'*affluence* est une foule ; l'*influence*, une action sur autrui."
- type: confusion
  words: [agonir, agoniser]
  text: "On *agonit* quelqu'un d'injures ; un mourant *agonise*."
  guide: agonir
- type: confusion
  words: [aiguiller, aiguillonner]
  text: "*Aiguiller*, c'est orienter ; *aiguillonner*, stimuler."
- type: confusion
  words: [alcoolique, alcoolisé]
  text: "Une boisson *alcoolisée* contient de l'alcool ; *alcoolique* se dit surtout d'une personne dépendante, mais aussi des boissons dans la langue administrative."
- type: confusion
  words: [allocation, allocution]
  text: "Une *allocation* se verse ; une *allocution* se prononce."
  guide: allocation-allocution
- type: confusion
  words: [allusion, illusion]
  text: "Une *allusion* évoque sans nommer ; une *illusion* trompe."
- type: confusion
  words: [altitude, attitude]
  text: "L'*altitude* est une hauteur ; l'*attitude*, une manière de se tenir."
- type: confusion
  words: [alternance, alternative]
  text: "L'*alternance* est une succession ; l'*alternative*, un choix entre deux possibilités."
- type: confusion
  words: [amener, apporter]
  text: "On *amène* une personne ou un animal ; on *apporte* ce qui se porte."
  guide: amener-apporter
- type: confusion
  words: [amener, emmener]
  text: "On *amène* vers le lieu dont on parle ; on *emmène* avec soi en le quittant."
  guide: amener-apporter
- type: confusion
  words: [amnistie, armistice]
  text: "Une *amnistie* efface des condamnations ; un *armistice* suspend les combats."
- type: confusion
  words: [amoral, immoral]
  text: "Ce qui est *amoral* est étranger à la morale ; ce qui est *immoral* lui est contraire."
- type: confusion
  words: [anoblir, ennoblir]
  text: "Le roi *anoblit* en donnant un titre ; le courage *ennoblit*, au sens moral."
- type: confusion
  words: [antérieur, ultérieur]
  text: "*Antérieur* se dit de ce qui précède ; *ultérieur*, de ce qui suit."
- type: confusion
  words: [apurer, épurer]
  text: "On *apure* un compte en le vérifiant ; on *épure* une eau ou un style."
- type: confusion
  words: [arborer, abhorrer]
  text: "*Arborer*, c'est porter avec fierté ; *abhorrer*, détester."
- type: confusion
  words: [aréopage, aéroport]
  text: "Un *aréopage*, assemblée de gens savants, commence par *aréo-* ; *aéroport* commence par *aéro-*, « air »."
  guide: lettres-inversees
- type: confusion
  words: [argenté, argentin]
  text: "Un reflet est *argenté* ; un son clair est *argentin*."
- type: confusion
  words: [astrologue, astronome]
  text: "L'*astrologue* fait des horoscopes ; l'*astronome* étudie les astres."
- type: confusion
  words: [attention, intention]
  text: "Une lettre est adressée *à l'attention de* quelqu'un ; une fête est donnée *à son intention*."
  guide: a-l-attention
- type: confusion
  words: [avènement, événement]
  text: "L'*avènement* est une arrivée au pouvoir ou un début ; l'*événement*, un fait marquant."
- type: confusion
  words: [avérer, révéler]
  text: "*S'avérer* contient l'idée de vérité ; pour une chose fausse, la langue soignée préfère *se révéler*."
  guide: s-averer
- type: confusion
  words: [barbarisme, solécisme]
  text: "Le *barbarisme* déforme un mot ; le *solécisme* enfreint la syntaxe."
- type: confusion
  words: [bibliographie, biographie]
  text: "Une *bibliographie* recense des ouvrages ; une *biographie* raconte une vie."
- type: confusion
  words: [bimensuel, bimestriel]
  text: "Un *bimensuel* paraît deux fois par mois ; un *bimestriel*, tous les deux mois."
  guide: bimensuel
- type: confusion
  words: [blanchiment, blanchissage]
  text: "On parle du *blanchiment* d'un mur ou de l'argent, et du *blanchissage* du linge."
- type: confusion
  words: [calfater, calfeutrer]
  text: "On *calfate* la coque d'un bateau ; on *calfeutre* une fenêtre."
- type: confusion
  words: [captiver, capturer]
  text: "*Captiver*, c'est passionner ; *capturer*, s'emparer d'un être vivant."
- type: confusion
  words: [carnassier, carnivore]
  text: "Le *carnassier* se nourrit de proies ; le *carnivore* mange de la viande, parfois entre autres aliments."
- type: confusion
  words: [cessation, cession]
  text: "La *cessation* est un arrêt ; la *cession*, le transfert d'un bien."
- type: confusion
  words: [chasse, châsse]
  text: "La *chasse* poursuit le gibier ; une *châsse* renferme des reliques."
- type: confusion
  words: [circoncire, circonscrire]
  text: "*Circoncire* est un acte chirurgical ou rituel ; *circonscrire*, c'est délimiter."
- type: confusion
  words: [civil, civique]
  text: "*Civil* s'oppose à militaire ou à religieux ; *civique* concerne les devoirs du citoyen."
- type: confusion
  words: [collision, collusion]
  text: "Une *collision* est un choc ; une *collusion*, une entente secrète."
  guide: collision-collusion
- type: confusion
  words: [colorer, colorier]
  text: "Le soleil *colore* les joues ; un enfant *colorie* un dessin."
- type: confusion
  words: [commémorer, célébrer]
  text: "On *commémore* un événement, dont on rappelle le souvenir ; on en *célèbre* l'anniversaire."
- type: confusion
  words: [compréhensible, compréhensif]
  text: "Un texte *compréhensible* peut être compris ; une personne *compréhensive* comprend les autres."
  guide: comprehensible
- type: confusion
  words: [conjecture, conjoncture]
  text: "Une *conjecture* est une supposition (*se perdre en conjectures*) ; la *conjoncture*, une situation."
  guide: conjecture-conjoncture
- type: confusion
  words: [consommer, consumer]
  text: "On *consomme* un produit ; le feu *consume* une bûche."
- type: confusion
  words: [continu, continuel]
  text: "Un bruit *continu* ne s'interrompt pas ; un bruit *continuel* revient sans cesse."
- type: confusion
  words: [contracter, contacter]
  text: "On *contracte* une dette ou une maladie ; on *contacte* une personne."
- type: confusion
  words: [coasser, croasser]
  text: "La grenouille *coasse* ; le corbeau *croasse*."
- type: confusion
  words: [crédible, crédule]
  text: "Un témoin *crédible* mérite d'être cru ; un auditeur *crédule* croit trop facilement."
- type: confusion
  words: [criard, criant]
  text: "Une couleur *criarde* blesse l'œil ; une injustice *criante* révolte par son évidence."
- type: confusion
  words: [cultuel, culturel]
  text: "*Cultuel* se rapporte au culte ; *culturel*, à la culture."
- type: confusion
  words: [décade, décennie]
  text: "Une *décade* dure dix jours ; une *décennie*, dix ans."
  guide: decade-decennie
- type: confusion
  words: [décerner, discerner]
  text: "On *décerne* un prix ; on *discerne* ce qu'on parvient à distinguer."
  guide: decerner-discerner
- type: confusion
  words: [décimer, exterminer]
  text: "*Décimer*, c'est faire périr un grand nombre ; *exterminer*, faire périr jusqu'au dernier."
- type: confusion
  words: [déchirure, déchirement]
  text: "La *déchirure* est l'accroc ; le *déchirement*, surtout une douleur morale."
- type: confusion
  words: [dédicacer, dédier]
  text: "On *dédicace* un exemplaire de sa main ; on *dédie* l'œuvre entière à quelqu'un."
- type: confusion
  words: [déférer, différer]
  text: "On *défère* un suspect à la justice ; on *diffère* un départ."
- type: confusion
  words: [déficient, déficitaire]
  text: "Un organe *déficient* fonctionne mal ; un budget *déficitaire* est en perte."
- type: confusion
  words: [démystifier, démythifier]
  text: "*Démystifier*, c'est détromper ; *démythifier*, ôter le caractère de mythe. L'usage étend le premier au sens du second."
- type: confusion
  words: [dénoter, détonner]
  text: "Un geste *dénote* une qualité, qu'il révèle ; ce qui jure avec l'ensemble *détonne*."
- type: confusion
  words: [dénoter, connoter]
  text: "Un mot *dénote* son sens propre ; il *connote* ce qu'il suggère en plus."
- type: confusion
  words: [dénouement, dénuement]
  text: "Le *dénouement* termine une intrigue ; le *dénuement* est la misère."
- type: confusion
  words: [dénudé, dénué]
  text: "Un crâne *dénudé* est mis à nu ; un propos *dénué* de sens en est privé."
- type: confusion
  words: [dentition, denture]
  text: "Au sens strict, la *dentition* est la pousse des dents et la *denture* leur ensemble ; l'usage dit *dentition* pour les deux."
- type: confusion
  words: [déodorant, désodorisant]
  text: "Le *déodorant* s'applique sur le corps ; le *désodorisant* assainit une pièce."
- type: confusion
  words: [dépareillé, déparié]
  text: "Un service *dépareillé* est incomplet ou disparate ; un gant *déparié* a perdu son pareil."
- type: confusion
  words: [désaffecté, désinfecté]
  text: "Un bâtiment *désaffecté* ne sert plus ; une plaie *désinfectée* est débarrassée de ses germes."
- type: confusion
  words: [désaffection, désaffectation]
  text: "La *désaffection* est une perte d'intérêt ; la *désaffectation* retire à un bâtiment son usage."
- type: confusion
  words: [désintéressement, désintérêt]
  text: "Le *désintéressement* est une générosité ; le *désintérêt*, une indifférence."
  guide: desinteret
- type: confusion
  words: [diagnostic, pronostic]
  text: "Le *diagnostic* identifie un mal ; le *pronostic* en prévoit l'évolution."
- type: other
  words: [digression]
  text: "On dit et l'on écrit *digression*, sans *s* après *di-* : *disgression* est un barbarisme."
- type: confusion
  words: [dilemme, alternative]
  text: "Dans un *dilemme*, les deux issues sont fâcheuses ; une *alternative* est simplement un choix entre deux termes."
  guide: alternative
- type: confusion
  words: [dissolu, dissous]
  text: "Une vie *dissolue* est déréglée ; un sucre ou un parlement est *dissous*."
- type: confusion
  words: [distinct, distinctif]
  text: "Deux choses *distinctes* sont séparées ; un signe *distinctif* permet de reconnaître."
- type: confusion
  words: [donateur, donataire]
  text: "Le *donateur* donne ; le *donataire* reçoit."
- type: confusion
  words: [dosage, dose]
  text: "Le *dosage* est l'opération de mesure ; la *dose*, la quantité."
- type: confusion
  words: [éclaircir, éclairer]
  text: "On *éclaircit* une couleur ou un mystère ; on *éclaire* une pièce ou un lecteur."
- type: confusion
  words: [effraction, infraction]
  text: "L'*effraction* brise une clôture ; l'*infraction* viole une règle."
  guide: effraction-infraction
- type: confusion
  words: [effusion, infusion]
  text: "Une *effusion* est un épanchement ; une *infusion*, une boisson."
- type: confusion
  words: [égaler, égaliser]
  text: "*Égaler*, c'est être égal à ; *égaliser*, rendre égal ou revenir au score."
- type: confusion
  words: [égayer, égailler]
  text: "*Égayer*, c'est rendre gai ; *s'égailler*, se disperser."
- type: confusion
  words: [élucider, éluder]
  text: "On *élucide* une énigme en l'expliquant ; on *élude* une question en l'évitant."
- type: confusion
  words: [émerger, immerger]
  text: "*Émerger*, c'est sortir de l'eau ; *immerger*, y plonger."
- type: confusion
  words: [émigrer, immigrer]
  text: "On *émigre* en quittant son pays ; on *immigre* en s'installant dans un autre."
  guide: emigrer-immigrer
- type: confusion
  words: [éminent, imminent]
  text: "*Éminent* qualifie ce qui est remarquable ; *imminent*, ce qui va se produire très bientôt."
  guide: eminent-imminent
- type: confusion
  words: [empathie, sympathie]
  text: "L'*empathie* fait comprendre ce que ressent autrui ; la *sympathie* est un penchant pour lui."
- type: confusion
  words: [emporter, apporter]
  text: "On *emporte* une chose en partant ; on l'*apporte* en arrivant."
  guide: amener-apporter
- type: confusion
  words: [enduire, induire]
  text: "On *enduit* un mur de plâtre ; on *induit* quelqu'un en erreur."
  guide: induire-enduire
- type: confusion
  words: [enfantin, infantile]
  text: "*Enfantin* se dit de ce qui est propre à l'enfant ou très facile ; *infantile* est médical ou péjoratif."
- type: confusion
  words: [entendre, écouter]
  text: "On *entend* sans le vouloir ; on *écoute* avec attention."
- type: confusion
  words: [épancher, étancher]
  text: "On *épanche* son cœur ; on *étanche* sa soif."
- type: confusion
  words: [épigramme, épigraphe, épitaphe]
  text: "L'*épigramme* est un trait satirique ; l'*épigraphe*, une citation en tête d'un livre ; l'*épitaphe* se grave sur une tombe."
- type: confusion
  words: [équitable, égal]
  text: "Un partage *égal* donne autant à chacun ; un partage *équitable* donne à chacun son dû."
- type: confusion
  words: [éruption, irruption]
  text: "Un volcan entre en *éruption* ; un intrus fait *irruption*."
  guide: eruption-irruption
- type: confusion
  words: [esquisser, esquiver]
  text: "On *esquisse* un dessin ou un sourire ; on *esquive* un coup."
- type: confusion
  words: [évoquer, invoquer]
  text: "*Évoquer*, c'est rappeler ou mentionner ; *invoquer*, appeler à l'aide ou donner pour argument."
  guide: evoquer-invoquer
- type: confusion
  words: [exalter, exulter]
  text: "On *exalte* un héros en le glorifiant ; on *exulte* de joie."
- type: confusion
  words: [excès, accès]
  text: "Un *excès* dépasse la mesure ; un *accès* de colère ou de fièvre est une poussée soudaine."
- type: confusion
  words: [exode, exil]
  text: "L'*exode* est un départ en masse ; l'*exil*, la vie forcée hors de son pays."
- type: confusion
  words: [expansion, extension]
  text: "L'*expansion* est un développement en volume ou en puissance ; l'*extension*, un allongement ou un élargissement."
- type: confusion
  words: [explicite, implicite]
  text: "Ce qui est *explicite* est dit clairement ; ce qui est *implicite* se déduit."
- type: confusion
  words: [expliquer, expliciter]
  text: "*Expliquer*, c'est faire comprendre ; *expliciter*, formuler ce qui était sous-entendu."
- type: confusion
  words: [exploser, imploser]
  text: "Ce qui *explose* éclate vers l'extérieur ; ce qui *implose* s'effondre vers l'intérieur."
- type: confusion
  words: [exprès, expressément]
  text: "*Exprès* signifie « à dessein » ; *expressément*, « en termes formels »."
- type: confusion
  words: [fastidieux, fastueux]
  text: "Un travail *fastidieux* ennuie ; un décor *fastueux* étale son luxe."
- type: confusion
  words: [flagrance, fragrance]
  text: "La *flagrance* est l'évidence d'un délit ; une *fragrance*, un parfum."
- type: confusion
  words: [flairer, fleurer]
  text: "Le chien *flaire* une piste ; une armoire *fleure* bon la lavande."
- type: confusion
  words: [florissant, fleurir]
  text: "Un commerce est *florissant* ; un arbre en fleurs est *fleurissant*, du verbe *fleurir*."
- type: confusion
  words: [fluvial, pluvial]
  text: "*Fluvial* se rapporte aux fleuves ; *pluvial*, à la pluie."
- type: confusion
  words: [fortuné, chanceux]
  text: "*Fortuné* a d'abord signifié « favorisé par le sort » ; il veut dire aujourd'hui « riche », et *chanceux* a pris l'autre sens."
- type: confusion
  words: [fractionner, fracturer]
  text: "On *fractionne* en divisant ; on *fracture* en brisant."
- type: confusion
  words: [froidure, froideur]
  text: "La *froidure* est celle de l'hiver ; la *froideur*, celle d'un accueil."
- type: confusion
  words: [fruste, frustré]
  text: "Un homme *fruste*, sans *r* après le *t*, manque de finesse ; un homme *frustré* est privé de ce qu'il attendait."
- type: confusion
  words: [funèbre, funéraire, funeste]
  text: "*Funèbre* évoque les obsèques et la tristesse ; *funéraire*, la sépulture ; *funeste* annonce le malheur."
- type: other
  words: [gageure]
  text: "*Gageure* rime avec *injure* : le *e* ne sert qu'à adoucir le *g*. Les rectifications de 1990 admettent *gageüre*."
- type: confusion
  words: [gourmand, gourmet]
  text: "Le *gourmand* aime manger beaucoup ; le *gourmet* sait apprécier."
- type: confusion
  words: [gradation, graduation]
  text: "Une *gradation* est une progression ; une *graduation*, une échelle de mesure."
- type: confusion
  words: [gradé, gradué]
  text: "Un *gradé* a un grade ; un verre *gradué* porte des divisions."
- type: confusion
  words: [grâce, cause]
  text: "*Grâce à* annonce un effet heureux ; *à cause de*, un effet fâcheux ou neutre."
  guide: grace-a
- type: confusion
  words: [habileté, habilité]
  text: "L'*habileté* est l'adresse ; une personne *habilitée* est autorisée à agir."
- type: confusion
  words: [hiberner, hiverner]
  text: "La marmotte *hiberne* en dormant ; un troupeau ou un navire *hiverne* à l'abri."
- type: confusion
  words: [hindou, indien]
  text: "Un *hindou* pratique l'hindouisme ; un *Indien* est citoyen de l'Inde."
- type: confusion
  words: [honoraire, honorifique]
  text: "Un président *honoraire* garde le titre sans la fonction ; une distinction *honorifique* ne procure que de l'honneur."
- type: confusion
  words: [humaniste, humanitaire]
  text: "L'*humaniste* place l'être humain au centre ; l'action *humanitaire* secourt des populations."
- type: confusion
  words: [hypertension, hypotension]
  text: "L'*hypertension* est une tension trop haute ; l'*hypotension*, trop basse."
- type: confusion
  words: [idiome, idiotisme]
  text: "Un *idiome* est une langue ; un *idiotisme*, une tournure qui lui est propre."
- type: confusion
  words: [illettré, analphabète]
  text: "L'*analphabète* n'a jamais appris à lire ; l'*illettré* a appris, sans parvenir à comprendre un texte simple."
- type: confusion
  words: [illisible, inintelligible]
  text: "Une écriture *illisible* ne se déchiffre pas ; un propos *inintelligible* ne se comprend pas."
- type: confusion
  words: [imaginaire, imaginatif]
  text: "Un être *imaginaire* n'existe pas ; un esprit *imaginatif* invente aisément."
- type: confusion
  words: [immanent, imminent]
  text: "Ce qui est *immanent* réside dans la nature des choses (*justice immanente*) ; ce qui est *imminent* est sur le point d'arriver."
- type: confusion
  words: [immunité, impunité]
  text: "L'*immunité* protège d'une maladie ou de poursuites ; l'*impunité* est l'absence de punition."
- type: confusion
  words: [impassible, impavide]
  text: "L'*impassible* ne montre aucune émotion ; l'*impavide* ne montre aucune peur."
- type: confusion
  words: [importun, opportun]
  text: "Ce qui est *importun* dérange ; ce qui est *opportun* vient à propos."
- type: confusion
  words: [imprudent, impudent]
  text: "L'*imprudent* néglige le danger ; l'*impudent* est effronté."
- type: confusion
  words: [impudence, impudeur]
  text: "L'*impudence* est l'effronterie ; l'*impudeur*, le manque de retenue."
- type: confusion
  words: [inanité, inanition]
  text: "L'*inanité* est la vanité d'un effort ; l'*inanition*, l'épuisement par la faim."
- type: confusion
  words: [inapte, inepte]
  text: "On est *inapte* à une tâche ; un propos *inepte* est stupide."
- type: confusion
  words: [inclinaison, inclination]
  text: "L'*inclinaison* est une pente ; l'*inclination*, un penchant, ou un salut de la tête."
  guide: inclinaison-inclination
- type: confusion
  words: [inculper, inculquer]
  text: "On *inculpe* un suspect ; on *inculque* des principes."
- type: other
  words: [indemne, dilemme]
  text: "*Indemne* s'écrit avec *mn*, comme *indemnité* ; *dilemme* prend deux *m*."
  guide: lettres-inversees
- type: confusion
  words: [indigent, indulgent]
  text: "L'*indigent* manque de tout ; l'*indulgent* pardonne aisément."
- type: confusion
  words: [induire, déduire]
  text: "On *induit* une loi à partir des faits ; on *déduit* une conséquence d'un principe."
- type: confusion
  words: [industriel, industrieux]
  text: "*Industriel* se rapporte à l'industrie ; *industrieux* signifie « habile et actif »."
- type: confusion
  words: [infecter, infester]
  text: "Un microbe *infecte* une plaie ; les moustiques *infestent* un marais."
- type: confusion
  words: [infime, infirme]
  text: "*Infime* signifie « tout petit » ; *infirme*, « atteint d'une incapacité »."
- type: confusion
  words: [infirmer, affirmer]
  text: "*Infirmer* une thèse, c'est la démentir ; l'*affirmer*, c'est la soutenir."
- type: confusion
  words: [ingambe, impotent]
  text: "*Ingambe* signifie « alerte, bien sur ses jambes » : c'est le contraire d'*impotent*."
- type: confusion
  words: [ingénieux, ingénu]
  text: "L'*ingénieux* a de l'invention ; l'*ingénu*, de la candeur."
- type: confusion
  words: [inhaler, exhaler]
  text: "On *inhale* en aspirant ; une fleur *exhale* son parfum."
- type: confusion
  words: [inhumer, exhumer]
  text: "*Inhumer*, c'est mettre en terre ; *exhumer*, en retirer."
- type: confusion
  words: [insoluble, insolvable]
  text: "Un problème est *insoluble* ; un débiteur, *insolvable*."
- type: confusion
  words: [intègre, intégral]
  text: "Un juge *intègre* est honnête ; un texte *intégral* est complet."
- type: confusion
  words: [intégrité, intégralité]
  text: "L'*intégrité* est l'honnêteté ou l'état intact ; l'*intégralité*, la totalité."
- type: confusion
  words: [intense, intensif]
  text: "Un froid *intense* est très fort ; un cours *intensif* concentre l'effort."
- type: confusion
  words: [intercession, intersession]
  text: "L'*intercession* est une intervention en faveur de quelqu'un ; l'*intersession* sépare deux sessions."
- type: confusion
  words: [interpeller, interpoler]
  text: "On *interpelle* une personne ; on *interpole* un passage ou une valeur en l'insérant."
- type: confusion
  words: [islamique, islamiste]
  text: "*Islamique* se rapporte à l'islam ; *islamiste*, à un courant politique qui s'en réclame."
- type: confusion
  words: [isolation, isolement]
  text: "L'*isolation* protège du froid ou du bruit ; l'*isolement* est une solitude."
  guide: isolation-isolement
- type: confusion
  words: [jadis, naguère]
  text: "*Jadis* renvoie à un passé lointain ; *naguère*, à un passé récent."
  guide: jadis-naguere
- type: confusion
  words: [judiciaire, juridique]
  text: "*Judiciaire* concerne les tribunaux ; *juridique*, le droit en général."
- type: confusion
  words: [judicieux, judiciaire]
  text: "Un conseil *judicieux* est avisé ; une erreur *judiciaire* est celle d'un tribunal."
- type: confusion
  words: [justesse, justice]
  text: "La *justesse* est l'exactitude ; la *justice*, le respect du droit."
- type: confusion
  words: [lacune, lagune]
  text: "Une *lacune* est un manque ; une *lagune*, une étendue d'eau derrière un cordon de sable."
- type: confusion
  words: [largesse, largeur]
  text: "Des *largesses* sont des dons généreux ; la *largeur* est une dimension, ou l'ouverture d'un esprit."
- type: confusion
  words: [lapider, dilapider]
  text: "*Lapider*, c'est attaquer à coups de pierres ; *dilapider*, gaspiller."
- type: confusion
  words: [légal, légitime]
  text: "Ce qui est *légal* est conforme à la loi ; ce qui est *légitime* est fondé en justice ou en raison."
- type: confusion
  words: [législation, législature]
  text: "La *législation* est l'ensemble des lois ; la *législature*, la durée du mandat d'une assemblée."
- type: confusion
  words: [léguer, déléguer]
  text: "On *lègue* un bien par testament ; on *délègue* un pouvoir."
- type: confusion
  words: [libéral, libertaire]
  text: "Le *libéral* défend les libertés dans un État de droit ; le *libertaire* refuse toute autorité."
- type: confusion
  words: [littéraire, littéral]
  text: "*Littéraire* se rapporte à la littérature ; *littéral* signifie « pris à la lettre »."
- type: confusion
  words: [longueur, langueur]
  text: "La *longueur* est une dimension ; la *langueur*, un abattement rêveur."
- type: confusion
  words: [luxuriant, luxueux, luxurieux]
  text: "Une végétation est *luxuriante*, un hôtel *luxueux* ; *luxurieux* se rapporte à la débauche."
  guide: luxuriant-luxueux
- type: confusion
  words: [machination, machinerie]
  text: "Une *machination* est un complot ; une *machinerie*, un ensemble de machines."
- type: confusion
  words: [magnificence, munificence]
  text: "La *magnificence* est la splendeur ; la *munificence*, une grande générosité."
- type: confusion
  words: [malfaisant, malveillant]
  text: "Le *malfaisant* fait du mal ; le *malveillant* en souhaite."
- type: confusion
  words: [marin, maritime]
  text: "*Marin* se dit de ce qui vient de la mer ou y vit ; *maritime*, de ce qui la borde ou s'y pratique."
- type: confusion
  words: [matériau, matériel]
  text: "Un *matériau* entre dans une construction ; le *matériel* est l'outillage."
- type: confusion
  words: [maudire, médire]
  text: "*Maudire* quelqu'un, c'est lui souhaiter du malheur ; *médire* de lui, c'est en dire du mal."
- type: confusion
  words: [médical, médicinal]
  text: "*Médical* concerne la médecine ; une plante *médicinale* sert de remède."
- type: confusion
  words: [médisance, calomnie]
  text: "La *médisance* répand un mal qui est vrai ; la *calomnie* l'invente."
- type: confusion
  words: [méritant, méritoire]
  text: "Une personne est *méritante* ; un effort est *méritoire*."
- type: confusion
  words: [métaphore, métonymie]
  text: "La *métaphore* repose sur une ressemblance ; la *métonymie*, sur un voisinage (*boire un verre*)."
- type: confusion
  words: [météore, météorite]
  text: "Le *météore* est la traînée lumineuse ; la *météorite*, le fragment qui atteint le sol."
- type: confusion
  words: [meurtre, assassinat]
  text: "Le *meurtre* est un homicide volontaire ; l'*assassinat*, un meurtre prémédité."
- type: confusion
  words: [mitigé, partagé]
  text: "*Mitigé* signifie d'abord « adouci » ; le sens de « partagé », aujourd'hui courant, a longtemps été critiqué."
- type: confusion
  words: [moral, morale]
  text: "Le *moral* est un état d'esprit ; la *morale*, un ensemble de règles de conduite."
- type: confusion
  words: [mystifier, mythifier]
  text: "*Mystifier*, c'est duper ; *mythifier*, élever au rang de mythe."
- type: confusion
  words: [natal, natif]
  text: "On revoit son pays *natal* ; on est *natif* d'une ville."
- type: confusion
  words: [nationaliser, naturaliser]
  text: "L'État *nationalise* une entreprise ; il *naturalise* un étranger."
- type: confusion
  words: [négligeable, négligent]
  text: "Un détail *négligeable* compte peu ; une personne *négligente* manque de soin."
- type: confusion
  words: [neuf, nouveau]
  text: "Un objet *neuf* n'a pas servi ; un objet *nouveau* vient d'apparaître ou en remplace un autre."
- type: confusion
  words: [notable, notoire]
  text: "Un progrès *notable* mérite d'être noté ; un fait *notoire* est connu de tous."
  guide: notable-notoire
- type: confusion
  words: [nourricier, nutritif]
  text: "La terre est *nourricière* ; un aliment est *nutritif*."
- type: confusion
  words: [numération, numérotation]
  text: "La *numération* est un système d'écriture des nombres, ou un comptage ; la *numérotation* attribue des numéros."
- type: confusion
  words: [oculaire, oculiste]
  text: "*Oculaire* se rapporte à l'œil (*témoin oculaire*) ; l'*oculiste* est le médecin. Tous deux n'ont qu'un c."
- type: confusion
  words: [officiel, officieux]
  text: "Une nouvelle *officielle* émane de l'autorité ; une nouvelle *officieuse* n'est pas confirmée."
- type: confusion
  words: [oiseux, oisif]
  text: "Une question *oiseuse* est inutile ; une personne *oisive* ne fait rien."
- type: confusion
  words: [ombragé, ombrageux]
  text: "Une allée *ombragée* est à l'ombre ; un caractère *ombrageux* se vexe vite."
- type: confusion
  words: [opprimer, oppresser]
  text: "Un tyran *opprime* ; l'angoisse ou la chaleur *oppresse*."
- type: confusion
  words: [original, originel, originaire]
  text: "*Original* signifie « neuf » ou « singulier » ; *originel*, « qui remonte à l'origine » ; on est *originaire* d'un lieu."
  guide: original-originel
- type: confusion
  words: [ostensible, ostentatoire]
  text: "Un geste *ostensible* est fait pour être vu ; un luxe *ostentatoire* s'étale avec vanité."
- type: confusion
  words: [ouvrable, ouvré]
  text: "Un jour *ouvrable* peut légalement être travaillé ; un jour *ouvré* l'est effectivement."
  guide: ouvrable-ouvre
- type: confusion
  words: [pacifique, pacifiste]
  text: "Un peuple *pacifique* aime la paix ; un *pacifiste* milite contre toute guerre."
- type: confusion
  words: [paraphrase, périphrase]
  text: "La *paraphrase* redit un texte autrement ; la *périphrase* remplace un mot par plusieurs."
- type: confusion
  words: [partial, partiel]
  text: "Un arbitre *partial* prend parti ; un résultat *partiel* est incomplet."
  guide: partial-partiel
- type: confusion
  words: [passager, passant]
  text: "Un malaise *passager* dure peu ; une rue *passante* est fréquentée, même si l'usage dit aussi *passagère*."
- type: other
  words: [pécuniaire]
  text: "L'adjectif est *pécuniaire* aux deux genres : *des soucis pécuniaires*. *Pécunier* est un barbarisme."
  guide: pecuniaire
- type: confusion
  words: [pédagogique, pédagogue]
  text: "Une méthode est *pédagogique* ; une personne est *pédagogue*."
- type: confusion
  words: [percepteur, précepteur]
  text: "Le *percepteur* recouvre l'impôt ; le *précepteur* instruit un enfant."
- type: confusion
  words: [perpétrer, perpétuer]
  text: "On *perpètre* un crime ; on *perpétue* une tradition."
  guide: perpetrer-perpetuer
- type: confusion
  words: [personnaliser, personnifier]
  text: "*Personnaliser*, c'est adapter à quelqu'un ; *personnifier*, représenter sous des traits humains."
- type: confusion
  words: [pétrolier, pétrolifère]
  text: "L'industrie est *pétrolière* ; un terrain *pétrolifère* contient du pétrole."
- type: confusion
  words: [plier, ployer]
  text: "On *plie* une feuille en la rabattant ; une branche *ploie* en se courbant."
- type: confusion
  words: [postérité, prospérité]
  text: "La *postérité* désigne les générations à venir ; la *prospérité*, la réussite matérielle."
- type: confusion
  words: [prédiction, prédication]
  text: "Une *prédiction* annonce l'avenir ; une *prédication* est un sermon."
- type: confusion
  words: [prééminent, proéminent]
  text: "Un rang *prééminent* est supérieur ; un nez *proéminent* fait saillie."
- type: confusion
  words: [préjudice, préjugé]
  text: "Un *préjudice* est un tort subi ; un *préjugé*, une opinion toute faite."
- type: confusion
  words: [prénom, pronom]
  text: "Le *prénom* précède le nom de famille ; le *pronom* remplace un groupe nominal."
- type: confusion
  words: [préposition, proposition]
  text: "La *préposition* est un mot (*à*, *de*) ; la *proposition*, un groupe bâti autour d'un verbe."
- type: confusion
  words: [prescrire, proscrire]
  text: "*Prescrire*, c'est ordonner ; *proscrire*, interdire."
  guide: prescrire-proscrire
- type: confusion
  words: [prévision, provision]
  text: "Une *prévision* anticipe ; une *provision* met en réserve."
- type: confusion
  words: [primauté, primeur]
  text: "La *primauté* est le premier rang ; avoir la *primeur*, c'est être le premier informé."
- type: confusion
  words: [prodige, prodigue]
  text: "Un enfant *prodige* a des dons extraordinaires ; un enfant *prodigue* dépense tout."
  guide: prodige-prodigue
- type: confusion
  words: [proférer, professer]
  text: "On *profère* des menaces ; on *professe* une opinion."
- type: confusion
  words: [prolifique, prolixe]
  text: "Un auteur *prolifique* produit beaucoup ; un orateur *prolixe* parle trop."
- type: confusion
  words: [prolongation, prolongement]
  text: "La *prolongation* allonge dans le temps ; le *prolongement*, dans l'espace."
  guide: prolongation
- type: confusion
  words: [promiscuité, proximité]
  text: "La *promiscuité* est un voisinage gênant ; la *proximité*, une faible distance."
- type: confusion
  words: [protagoniste, antagoniste]
  text: "Le *protagoniste* tient le premier rôle ; l'*antagoniste* s'oppose à lui."
- type: confusion
  words: [provenir, parvenir]
  text: "On *provient* d'une origine ; on *parvient* à un but."
- type: confusion
  words: [psychiatre, psychologue]
  text: "Le *psychiatre* est médecin ; le *psychologue* ne l'est pas."
- type: confusion
  words: [rabattre, rebattre]
  text: "On *rabat* un col ou un prix ; on *rebat* les oreilles de quelqu'un."
  guide: rebattre-oreilles
- type: confusion
  words: [radiation, irradiation]
  text: "Une *radiation* est un rayonnement, ou le retrait d'une liste ; l'*irradiation*, l'exposition à ce rayonnement."
- type: confusion
  words: [raisonnable, rationnel]
  text: "Une personne *raisonnable* a de la mesure ; une méthode *rationnelle* suit la logique."
- type: confusion
  words: [rappeler, souvenir]
  text: "On *se rappelle* une chose, sans *de* ; on *se souvient* d'une chose."
  guide: se-rappeler
- type: confusion
  words: [rationner, rationaliser]
  text: "*Rationner*, c'est limiter les quantités ; *rationaliser*, organiser plus efficacement."
- type: confusion
  words: [recouvrer, recouvrir]
  text: "On *recouvre* la santé ou une créance (*il a recouvré*) ; on *recouvre* un livre (*il a recouvert*)."
  guide: recouvrer-recouvrir
- type: confusion
  words: [récréer, recréer]
  text: "*Récréer*, c'est divertir ; *recréer*, créer de nouveau."
- type: confusion
  words: [reformer, réformer]
  text: "*Reformer*, c'est former de nouveau ; *réformer*, changer pour améliorer."
- type: confusion
  words: [réfuter, récuser]
  text: "On *réfute* un argument en prouvant qu'il est faux ; on *récuse* un juge ou un témoignage en le refusant."
- type: confusion
  words: [régler, réguler]
  text: "On *règle* une montre ou un différend ; on *régule* un flux pour le rendre régulier."
- type: confusion
  words: [rémunérer, énumérer]
  text: "*Rémunérer*, « payer », place le m avant le n ; *énumérer*, « citer un à un », fait l'inverse."
- type: confusion
  words: [renoncement, renonciation]
  text: "Le *renoncement* est un détachement moral ; la *renonciation*, l'abandon d'un droit."
- type: confusion
  words: [repartir, répartir]
  text: "*Repartir*, c'est partir de nouveau ; *répartir*, distribuer."
- type: confusion
  words: [résigner, résilier]
  text: "On *se résigne* à son sort ; on *résilie* un contrat."
- type: confusion
  words: [respectable, respectueux, respectif]
  text: "On mérite le respect si l'on est *respectable*, on en témoigne si l'on est *respectueux* ; *respectif* signifie « propre à chacun »."
- type: confusion
  words: [révolu, résolu]
  text: "Un temps *révolu* est achevé ; un homme *résolu* est décidé."
- type: confusion
  words: [risquer, chance]
  text: "On *risque* un ennui ; pour une issue heureuse, la langue soignée dit *avoir des chances de*."
- type: confusion
  words: [romanesque, romantique]
  text: "*Romanesque* évoque le roman et l'aventure ; *romantique*, le romantisme ou la sentimentalité."
- type: confusion
  words: [sabler, sabrer]
  text: "*Sabler* le champagne, c'est en boire pour fêter ; le *sabrer*, c'est ouvrir la bouteille d'un coup de lame."
  guide: sabler-champagne
- type: confusion
  words: [salubre, salutaire]
  text: "Un logement *salubre* est sain ; un avertissement *salutaire* fait du bien."
- type: confusion
  words: [sanguin, sanguinaire, sanglant]
  text: "*Sanguin* se rapporte au sang ; le *sanguinaire* aime le verser ; un combat *sanglant* en fait couler."
- type: confusion
  words: [savoir-faire, savoir-vivre]
  text: "Le *savoir-faire* est une compétence ; le *savoir-vivre*, la politesse."
- type: confusion
  words: [second, deuxième]
  text: "Les deux sont corrects ; certains réservent *second* à une série qui s'arrête à deux, sans que ce soit une règle."
  guide: second-deuxieme
- type: confusion
  words: [séculaire, séculier]
  text: "Un chêne *séculaire* a des siècles ; le clergé *séculier* vit dans le monde."
- type: confusion
  words: [sensible, sensitif]
  text: "Une personne *sensible* s'émeut ; un nerf *sensitif* transmet les sensations."
- type: confusion
  words: [servage, sevrage]
  text: "Le *servage* est la condition du serf ; le *sevrage*, l'arrêt de l'allaitement ou d'une drogue."
- type: confusion
  words: [signaler, signaliser]
  text: "On *signale* un fait ; on *signalise* une route."
- type: confusion
  words: [simuler, stimuler]
  text: "*Simuler*, c'est feindre ; *stimuler*, encourager."
- type: confusion
  words: [simuler, dissimuler]
  text: "On *simule* ce qu'on n'éprouve pas ; on *dissimule* ce qu'on éprouve."
- type: confusion
  words: [social, sociable]
  text: "*Social* concerne la société ; une personne *sociable* aime la compagnie."
- type: confusion
  words: [soi-disant, prétendu]
  text: "*Soi-disant* convient à qui se dit tel ; pour une chose, la langue soignée préfère *prétendu*."
  guide: soi-disant
- type: confusion
  words: [solidaire, solitaire]
  text: "On est *solidaire* des autres ; le *solitaire* vit seul."
- type: confusion
  words: [somptuaire, somptueux]
  text: "Une loi *somptuaire* limitait les dépenses de luxe ; un palais *somptueux* est magnifique."
- type: confusion
  words: [spacieux, spécieux]
  text: "Un logement *spacieux* est vaste ; un argument *spécieux* est trompeur."
- type: confusion
  words: [stalactite, stalagmite]
  text: "La *stalactite* tombe de la voûte ; la *stalagmite* monte du sol."
- type: confusion
  words: [stupéfait, stupéfier]
  text: "*Stupéfait* est un adjectif ; le verbe est *stupéfier* : *cette nouvelle m'a stupéfié*."
- type: confusion
  words: [subvenir, survenir]
  text: "On *subvient* aux besoins de quelqu'un ; un incident *survient*."
- type: confusion
  words: [suggestion, sujétion]
  text: "Une *suggestion* est une proposition ; une *sujétion*, une dépendance."
- type: confusion
  words: [supplanter, suppléer]
  text: "*Supplanter* quelqu'un, c'est l'évincer ; le *suppléer*, c'est le remplacer pour un temps."
- type: confusion
  words: [susceptible, capable]
  text: "On est *capable* de faire par aptitude ; une chose est *susceptible* de subir ou de produire un effet."
- type: confusion
  words: [symptôme, syndrome]
  text: "Un *symptôme* est un signe ; un *syndrome*, sans accent, un ensemble de signes."
- type: confusion
  words: [temporaire, temporel]
  text: "*Temporaire* signifie « provisoire » ; *temporel* se rapporte au temps, ou s'oppose à *spirituel*."
- type: confusion
  words: [tendresse, tendreté]
  text: "La *tendresse* est un sentiment ; la *tendreté*, la qualité d'une viande."
- type: confusion
  words: [territoire, terroir]
  text: "Un *territoire* est une étendue délimitée ; un *terroir*, une région vue dans ses produits et ses traditions."
- type: confusion
  words: [traditionnel, traditionaliste]
  text: "Une fête *traditionnelle* suit la coutume ; un *traditionaliste* y est attaché par principe."
- type: confusion
  words: [triomphal, triomphant]
  text: "Un accueil est *triomphal* ; un vainqueur, ou son air, est *triomphant*."
- type: confusion
  words: [usagé, usé]
  text: "Un vêtement *usagé* a servi ; un vêtement *usé* est abîmé par l'usage."
- type: confusion
  words: [vacance, vacation]
  text: "La *vacance* est l'état d'un poste inoccupé ; une *vacation*, un temps de travail rémunéré à part."
- type: confusion
  words: [vénéneux, venimeux]
  text: "Un champignon est *vénéneux* ; un serpent, *venimeux*."
  guide: veneneux-venimeux
- type: confusion
  words: [véracité, voracité]
  text: "La *véracité* est la conformité au vrai ; la *voracité*, l'avidité."
- type: confusion
  words: [verbal, oral]
  text: "Les deux adjectifs s'opposent à *écrit*. *Verbal* se dit surtout d'un engagement (*un accord verbal*) ; *oral*, d'une épreuve ou d'une tradition."
- type: confusion
  words: [viable, vivable]
  text: "Un projet *viable* peut durer ; un lieu *vivable* est supportable."
- type: confusion
  words: [vicié, vicieux]
  text: "Un air *vicié* est impur ; un cercle ou un caractère est *vicieux*."
- type: confusion
  words: [vigile, vigie]
  text: "Le *vigile* garde des locaux ; la *vigie* guette depuis un navire."
- type: confusion
  words: [an, année]
  text: "*An* compte les durées et les âges ; *année* envisage la période dans son contenu et accepte les adjectifs."
  guide: an-annee
- type: confusion
  words: [apogée, périgée]
  text: "L'*apogée* est le point d'une orbite le plus éloigné de la Terre ; le *périgée*, le plus proche. Tous deux sont masculins."
- type: confusion
  words: [amont, aval]
  text: "L'*amont* est du côté de la source ; l'*aval*, du côté de l'embouchure."
- type: confusion
  words: [bâbord, tribord]
  text: "Face à l'avant du navire, *bâbord* est à gauche et *tribord* à droite."
- type: confusion
  words: [concave, convexe]
  text: "Une surface *concave* est en creux ; une surface *convexe* est bombée."
- type: confusion
  words: [latitude, longitude]
  text: "La *latitude* se mesure depuis l'équateur ; la *longitude*, depuis le méridien d'origine."
- type: confusion
  words: [chiffre, nombre]
  text: "Les *chiffres* sont les dix signes avec lesquels on écrit les *nombres*."
  guide: chiffre-nombre
- type: confusion
  words: [créancier, débiteur]
  text: "Le *créancier* attend un paiement ; le *débiteur* le doit."
- type: confusion
  words: [arrhes, acompte]
  text: "En droit français, on peut se dédire en abandonnant des *arrhes* ; un *acompte* engage définitivement."
- type: confusion
  words: [délit, crime]
  text: "En droit français, le *crime* est l'infraction la plus grave ; le *délit* se situe entre lui et la contravention."
- type: confusion
  words: [fleuve, rivière]
  text: "Le *fleuve* se jette dans la mer ; la *rivière*, dans un autre cours d'eau."
- type: confusion
  words: [hibou, chouette]
  text: "Le *hibou* porte des aigrettes ; la *chouette*, qui n'est pas sa femelle, n'en a pas."
- type: confusion
  words: [chameau, dromadaire]
  text: "Le *chameau* d'Asie a deux bosses ; le *dromadaire*, une seule."
- type: confusion
  words: [pingouin, manchot]
  text: "Le *pingouin* vole et vit dans l'hémisphère Nord ; le *manchot* ne vole pas et vit dans le Sud."
- type: confusion
  words: [bactérie, virus]
  text: "Une *bactérie* est une cellule vivante ; un *virus* a besoin d'une cellule pour se reproduire."
- type: confusion
  words: [climat, météo]
  text: "La *météo* décrit le temps du jour ; le *climat*, celui d'une longue période."
- type: confusion
  words: [efficace, efficient]
  text: "Ce qui est *efficace* atteint son but ; ce qui est *efficient* l'atteint au moindre coût."
- type: confusion
  words: [envie, jalousie]
  text: "L'*envie* convoite le bien d'autrui ; la *jalousie* craint de perdre le sien."
- type: confusion
  words: [regret, remords]
  text: "Le *regret* porte sur ce qu'on a perdu ou manqué ; le *remords*, sur le mal qu'on a fait."
- type: confusion
  words: [sigle, acronyme]
  text: "Un *sigle* s'épelle ; un *acronyme* se prononce comme un mot."
  guide: acronymes
- type: confusion
  words: [homonyme, paronyme]
  text: "Des *homonymes* se prononcent de même ; des *paronymes* se ressemblent seulement."
- type: confusion
  words: [recto, verso]
  text: "Le *recto* est l'endroit d'une feuille ; le *verso*, son envers."
- type: confusion
  words: [préface, postface]
  text: "La *préface* ouvre un livre ; la *postface* le ferme."
- type: confusion
  words: [apprendre, enseigner]
  text: "On *apprend* une chose, ou on l'*apprend* à quelqu'un ; *enseigner* ne se dit que de celui qui transmet."
- type: confusion
  words: [emprunter, prêter]
  text: "*Emprunter*, c'est recevoir pour un temps (*je lui emprunte son vélo*) ; *prêter*, c'est confier pour un temps (*il me prête son vélo*)."
- type: confusion
  words: [meilleur, mieux]
  text: "*Meilleur* est le comparatif de *bon* ; *mieux*, celui de *bien*."
  guide: mieux-pire-pis
- type: confusion
  words: [pire, pis]
  text: "*Pire* signifie « plus mauvais » ; *pis*, « plus mal », survit dans *tant pis* et *de mal en pis*."
  guide: mieux-pire-pis
- type: confusion
  words: [voici, voilà]
  text: "Dans la langue soignée, *voici* annonce ce qui suit et *voilà* reprend ce qui précède."
  guide: voici-voila
- type: confusion
  words: [inclus, exclu]
  text: "*Inclus* prend un s (*incluse*) ; *exclu* n'en prend pas (*exclue*)."
  guide: verbes-ure
- type: confusion
  words: [aphone, atone]
  text: "On est *aphone* quand on n'a plus de voix ; un regard *atone* est sans vie."
- type: confusion
  words: [atterrer, atterrir]
  text: "Une nouvelle *atterre* ; un avion *atterrit*."
- type: confusion
  words: [avatar, avanie]
  text: "Un *avatar* est une transformation, même si l'usage en fait aussi une mésaventure ; une *avanie* est un affront."
- type: confusion
  words: [cahoteux, chaotique]
  text: "Un chemin *cahoteux* secoue ; une situation *chaotique* est confuse."
- type: confusion
  words: [caparaçon, carapace]
  text: "Le *caparaçon* couvre un cheval, d'où *caparaçonner* ; la *carapace* protège la tortue."
- type: confusion
  words: [compréhension, appréhension]
  text: "La *compréhension* saisit un sens ; l'*appréhension* est surtout une crainte."
- type: confusion
  words: [confirmer, conforter]
  text: "On *confirme* une nouvelle ; on *conforte* quelqu'un dans son opinion."
- type: confusion
  words: [contagion, contamination]
  text: "La *contagion* transmet une maladie d'un être à l'autre ; la *contamination* souille aussi une eau ou un sol."
- type: confusion
  words: [déduction, réduction]
  text: "Une *déduction* retranche une somme d'une autre ; une *réduction* diminue un prix ou une taille."
- type: confusion
  words: [dégradation, déprédation]
  text: "La *dégradation* est une détérioration ; la *déprédation*, un pillage accompagné de dégâts."
- type: confusion
  words: [déprédation, dépravation]
  text: "La *déprédation* abîme des biens ; la *dépravation* corrompt les mœurs."
- type: confusion
  words: [éhonté, honteux]
  text: "Un mensonge *éhonté* est fait sans honte ; un menteur *honteux* en éprouve."
- type: confusion
  words: [embrasser, embraser]
  text: "On *embrasse* un ami ; le feu *embrase* une grange."
- type: confusion
  words: [emménager, aménager]
  text: "On *emménage* dans un logement ; on l'*aménage* pour le rendre commode."
- type: confusion
  words: [errements, erreur]
  text: "Les *errements* sont des habitudes, souvent blâmables ; une *erreur* est une faute ponctuelle."
- type: confusion
  words: [exhaustif, exclusif]
  text: "Une liste *exhaustive* est complète ; un droit *exclusif* n'est pas partagé."
- type: confusion
  words: [fonder, fondre]
  text: "On *fonde* une ville (*il a fondé*) ; la neige *fond* (*elle a fondu*)."
- type: confusion
  words: [impétrant, postulant]
  text: "L'*impétrant* a obtenu un titre ; le *postulant* le demande encore."
- type: confusion
  words: [incessamment, incessant]
  text: "*Incessamment* signifie aujourd'hui « très bientôt » ; *incessant*, « qui ne cesse pas »."
- type: confusion
  words: [peindre, peigner]
  text: "*Il peignait* appartient aux deux verbes : à *peindre* s'il s'agit de couleurs, à *peigner* s'il s'agit de cheveux."
- type: confusion
  words: [périple, voyage]
  text: "Un *périple* est à l'origine un voyage par mer autour d'une terre ; l'usage en fait tout long *voyage* à étapes."
