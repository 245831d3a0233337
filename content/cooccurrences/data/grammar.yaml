# Model-written word lists for the extraction rules, separated by white space.

prepositions: à de en dans sur sous par pour avec sans contre vers entre chez devant derrière
auxiliaries: être avoir
clitics: le la l' les lui leur y en ne n' me m' te t' se s' nous vous
personal_clitics: me m' te t' nous vous

# Adverbs that form a cooccurrence, besides those in -ment.
verb_adverbs:
  bien mal mieux vite fort haut bas loin longtemps souvent tard tôt net volontiers ensemble debout
  dehors droit juste cher ferme dur beaucoup exprès
adjective_adverbs: très bien fort mal
sentence_adverbs:
  seulement comment également notamment probablement certainement évidemment heureusement
  malheureusement généralement ordinairement habituellement principalement particulièrement
  spécialement vraiment tellement autrement finalement justement précisément actuellement
  effectivement assurément décidément apparemment sûrement simplement uniquement réellement
  naturellement absolument nullement aucunement éventuellement essentiellement anciennement
  typiquement vraisemblablement forcément nécessairement respectivement

determiner_adjectives:
  bien autre même tel certain tout quel quelque chaque aucun nul divers différent nombreux
  quelconque pareil semblable seul propre dit ledit maint second deuxième troisième quatrième
  cinquième sixième septième huitième neuvième dixième demi relatif fait été eu mis pris donné
  suivant précédent quelques plusieurs susdit moindre
stop_nouns:
  vrai une chose monsieur madame mademoiselle messieurs mesdames monseigneur sorte espèce plupart
  fois synonyme variante pluriel féminin masculin abréviation ellipse diminutif tout rien un autre
  moi quelqu'un mien tien sien dit fur dessus dessous travers égard instar insu pourquoi comment oui
  non premier dernier seul deux trois quatre cinq six sept huit dix cent mille peu plus moins mieux
  vôtre nôtre autour
# Heads of definitions and quantities: they take any complement.
open_head_nouns:
  action fait qualité état caractère nom genre type ensemble partie nombre quantité dizaine douzaine
  vingtaine centaine millier million manière façon personne celui cas sujet moyen suite
stop_verbs: être falloir pouvoir devoir sembler paraître désigner qualifier concerner
# Verbs that do not make a phrase without a further complement.
light_verbs: avoir faire mettre prendre donner rendre dire vouloir trouver laisser tenir aller
# Verbs whose object may have no determiner: *perdre patience*.
bare_object_verbs:
  avoir faire prendre reprendre donner redonner porter rendre perdre tenir mettre prêter chercher
  demander trouver crier livrer lâcher tirer garder rebrousser lier plier imposer pousser élire
  obtenir souffler entendre battre
modal_verbs: avoir aller venir vouloir savoir croire dire servir permettre consister voir oser penser devenir
causative_verbs: faire laisser voir entendre sentir regarder écouter
attributive_verbs: rendre devenir tomber rester demeurer sentir tenir montrer déclarer avouer estimer naître mourir
reflexive_attributive_verbs: sentir montrer avouer estimer

material_nouns:
  bois chêne noyer acajou sapin fer acier cuivre bronze or argent métal pierre marbre brique verre
  cristal porcelaine faïence cuir soie laine toile velours satin drap coton papier carton plastique

time_nouns:
  jour nuit matin soir lendemain veille heure minute seconde instant moment semaine mois an année
  temps hiver été après-midi matinée soirée journée lundi mardi mercredi jeudi vendredi samedi
  dimanche siècle
time_verbs: passer perdre gagner attendre fixer choisir consacrer employer compter sonner durer

# Nouns that belong to a compound preposition or adverb after à, de, en or par.
locution_nouns:
  présent proportion cause lieu face côté train travers propos milieu bout près effet peine force
  défaut moment cours part suite fait exemple rapport faveur dépit présence raison vue guise
  fonction sein fond général moins coup abord particulier ailleurs conséquent instant fin tant
  matière cas nouveau reste contraire endroit gré
