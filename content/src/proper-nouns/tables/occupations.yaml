# The first words of a description, joined by "_". A description that starts otherwise is left out.
letters:
  weight: 1.15
  nouns: >-
    écrivain écrivaine poète poétesse romancier romancière auteur autrice auteure dramaturge essayiste nouvelliste conteur fabuliste
    mémorialiste moraliste philosophe penseur humaniste historien historienne chroniqueur orateur rhéteur grammairien lexicographe
    homme_de_lettres femme_de_lettres troubadour trouvère épistolière encyclopédiste tragédien satiriste diariste polémiste chansonnier lettré sémioticien jurisconsulte
arts:
  weight: 1.1
  nouns: >-
    peintre sculpteur sculptrice architecte graveur compositeur compositrice artiste-peintre artiste_peintre dessinateur dessinatrice
    illustrateur illustratrice caricaturiste photographe chorégraphe claveciniste organiste plasticien
sciences:
  weight: 0.95
  nouns: >-
    physicien physicienne chimiste mathématicien mathématicienne astronome astrophysicien astrophysicienne biologiste biochimiste
    médecin chirurgien anatomiste physiologiste neurologue psychiatre psychologue psychanalyste naturaliste botaniste zoologiste
    entomologiste paléontologue géologue géographe cartographe généticien généticienne microbiologiste bactériologiste immunologiste
    virologue pharmacologue ingénieur inventeur informaticien informaticienne logicien statisticien scientifique savant érudit économiste
    sociologue anthropologue ethnologue linguiste philologue archéologue égyptologue orientaliste juriste pédagogue théoricien
    intellectuel critique explorateur exploratrice navigateur conquistador aviateur aviatrice imprimeur alchimiste polymathe ornithologue ophtalmologue typographe marin
religion:
  weight: 0.75
  nouns: théologien réformateur prophète apôtre saint sainte moine mystique pape messie missionnaire religieuse prêtre pasteur rabbin religieux carmélite dalaï-lama
government:
  weight: 0.72
  nouns: >-
    homme_d_état femme_d_état roi reine empereur impératrice pharaon tsar sultan calife chah khan souverain souveraine monarque
    président présidente chancelier dictateur dirigeant révolutionnaire général maréchal amiral militaire stratège résistant résistante
    chef_militaire chef_de_guerre chef_d_état premier_ministre père_fondateur
publicLife:
  weight: 0.6
  nouns: >-
    homme_politique femme_politique personnalité_politique diplomate avocat avocate journaliste militant militante féministe syndicaliste
    anarchiste cardinal prélat évêque archevêque officier astronaute cosmonaute spationaute alpiniste corsaire aventurier industriel
    éditeur professeur universitaire infirmière haut_fonctionnaire haute_fonctionnaire patriote
performingArts:
  weight: 0.72
  nouns: >-
    réalisateur réalisatrice cinéaste metteur metteuse artiste pianiste violoniste violoncelliste trompettiste saxophoniste cantatrice
    soprano ténor chef_d_orchestre couturier couturière danseur danseuse
entertainment:
  weight: 0.58
  nouns: >-
    acteur actrice comédien comédienne chanteur chanteuse musicien musicienne guitariste humoriste scénariste auteur-compositeur
    auteur-compositeur-interprète autrice-compositrice-interprète auteure-compositrice-interprète styliste
nobilityAndBusiness:
  weight: 0.45
  nouns: prince princesse duc duchesse comte comtesse grand-duc grand-prince aristocrate entrepreneur fondateur homme_d_affaires femme_d_affaires producteur rappeur
sport:
  weight: 0.33
  nouns: >-
    footballeur footballeuse joueur joueuse athlète coureur cycliste pilote boxeur nageur nageuse skieur skieuse gymnaste judoka
    biathlète perchiste
