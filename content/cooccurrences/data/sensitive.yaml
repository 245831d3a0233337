# Model-written word lists that keep slurs and stereotypes out, separated by white space.
# They complete Wiktionnaire's labels.

# Never in a pair or in an example.
blocked:
  nègre négresse négrillon négrillonne négro négroïde mulâtre mulâtresse moricaud moricaude youpin
  youtre juiverie bicot bougnoule boche chinetoque métèque rastaquouère romanichel peau-rouge
  sauvagesse peuplade mahométan pédé pédéraste pédérastie tapette gouine inverti sodomite sodomie
  putain pute catin garce salope salaud gueuse drôlesse gourgandine traînée pouffiasse grognasse
  femmelette mongolien crétin con conne connard connerie merde merdeux cul couille bite chier foutre
  foutu enculer branler bander sucer niquer baiseur nichon pisser emmerder bordel aryen sémite
  quarteron cafre hottentot esquimau eunuque avorton nabot quéquette zizi foufoune

# Groups of people: paired with a word of `neutral_partners` only, and never in an example.
groups:
  juif juive israélite arabe musulman musulmane maure bédouin kabyle berbère africain africaine
  asiatique oriental indien indienne chinois chinoise turc turque tzigane tsigane gitan gitane
  bohémien bohémienne créole métis métisse indigène autochtone levantin annamite race racial
  homosexuel homosexuelle lesbienne gay transsexuel transgenre immigré immigrée migrant
neutral_partners:
  langue mot nom alphabet écriture chiffre littérature poésie poète conte musique art architecture
  cuisine culture civilisation religion tradition calendrier fête communauté population peuple pays
  monde continent origine ville cité quartier café thé tapis porcelaine lanterne ombre médecine
  philosophie pensée histoire légende mythologie droit gouvernement empire nation dialecte parler
  apprendre mariage couple union bovin ovin canin chevalin caprin porcin humain cheval
  discrimination ségrégation égalité préjugé gomme bain plante flore faune océan été côte rive
  frontière pyrénées style danse chant musicien écrivain accueillir accueil intégration
# Harmless as adjectives, but as nouns they name a group in old novels.
group_nouns: noir noire jaune sauvage barbare cannibale infidèle païen idiot idiote nain naine

# Nouns for people that are not paired with a word of `demeaning`.
protected_nouns:
  femme fille fillette épouse dame demoiselle sexe femelle mère enfant garçon gamine gamin bébé
  adolescent adolescente écolière vierge homme peuple population tribu nation étranger étrangère
  infirme handicapé aveugle sourd vieille féminin esclave sang
demeaning:
  efféminé dénaturé garçonnier hystérique facile faible soumis inférieur supérieur perdu public
  entretenu léger vénal frivole bavard sot stupide bête laid impur débauché dépravé perfide volage
  capricieux coquet docile obéissant battre violer posséder dompter séduire déshonorer culbuter
  trousser acheter vendre fouetter nu nubile désirable appétissant sauvage barbare primitif arriéré
  dégénéré civilisé noir blanc jaune couleur sale vil gras gros faiblesse ruse caprice coquetterie
  perfidie infériorité soumission joie rien plaisir galant sexuel sensuel voluptueux lascif sein
  corps chair menteur idiot imbécile fou vicieux soumettre rosser frapper acariâtre astuce astucieux
  bavardage bêtise curiosité jalousie vanité perversité orgueil diplomatie finesse instinct mal
  débile dépensier dévoyé effronté impudique indigne lubrique méprisable peureux prétentieux rusé
  vindicatif vilain malpropre ignorant précoce pubère tuer néant volant carte coté déclassé
  prostitué aimable
