- lemma: Émile Nelligan
  kind: person
  definition: Poète québécois (1879-1941), auteur du Vaisseau d'or et de Soir d'hiver.
- lemma: Gabrielle Roy
  kind: person
  definition: Romancière canadienne (1909-1983), autrice de Bonheur d'occasion.
- lemma: Anne Hébert
  kind: person
  definition: Écrivaine québécoise (1916-2000), autrice de Kamouraska et des Fous de Bassan.
- lemma: Michel Tremblay
  kind: person
  definition: Écrivain québécois (né en 1942), auteur des Belles-Sœurs et des Chroniques du Plateau-Mont-Royal.
- lemma: Réjean Ducharme
  kind: person
  definition: Écrivain québécois (1941-2017), auteur de L'Avalée des avalés.
- lemma: Gaston Miron
  kind: person
  definition: Poète québécois (1928-1996), auteur de L'Homme rapaillé.
- lemma: Hubert Aquin
  kind: person
  definition: Écrivain québécois (1929-1977), auteur de Prochain épisode.
  isCommon: false
- lemma: Jacques Ferron
  kind: person
  definition: Écrivain et médecin québécois (1921-1985), auteur de contes et de L'Amélanchier.
  isCommon: false
- lemma: Félix Leclerc
  kind: person
  definition: Chanteur et écrivain québécois (1914-1988), auteur du P'tit Bonheur et de Moi, mes souliers.
- lemma: Gilles Vigneault
  kind: person
  definition: Poète et chanteur québécois (né en 1928), auteur de Mon pays et de Gens du pays.
- lemma: Antonine Maillet
  kind: person
  definition: Écrivaine acadienne (1929-2025), autrice de La Sagouine et de Pélagie-la-Charrette.
- lemma: Dany Laferrière
  kind: person
  definition: Écrivain haïtien et québécois (né en 1953), auteur de L'Énigme du retour, membre de l'Académie française.
- lemma: Germaine Guèvremont
  kind: person
  definition: Romancière québécoise (1893-1968), autrice du Survenant.
  isCommon: false
- lemma: Hector de Saint-Denys Garneau
  kind: person
  forms: [Saint-Denys Garneau]
  definition: Poète québécois (1912-1943), auteur de Regards et jeux dans l'espace.
  isCommon: false
- lemma: Louis Fréchette
  kind: person
  definition: Poète québécois (1839-1908), auteur de La Légende d'un peuple.
  isCommon: false
- lemma: Jacques Poulin
  kind: person
  definition: Romancier québécois (1937-2025), auteur de Volkswagen Blues.
  isCommon: false
- lemma: Kim Thúy
  kind: person
  definition: Romancière québécoise (née à Saïgon en 1968), autrice de Ru.
  isCommon: false
- lemma: Marie-Claire Blais
  kind: person
  definition: Écrivaine québécoise (1939-2021), autrice d'Une saison dans la vie d'Emmanuel.
  isCommon: false
- lemma: Octave Crémazie
  kind: person
  definition: Poète québécois (1827-1879), auteur du Drapeau de Carillon.
  isCommon: false
- lemma: Laure Conan
  kind: person
  definition: Romancière québécoise (1845-1924), autrice d'Angéline de Montbrun.
  isCommon: false
- lemma: Yves Thériault
  kind: person
  definition: Écrivain québécois (1915-1983), auteur d'Agaguk.
  isCommon: false
- lemma: Jacques Godbout
  kind: person
  definition: Écrivain et cinéaste québécois (né en 1933), auteur de Salut Galarneau !
  isCommon: false
- lemma: Maurice Grevisse
  kind: person
  definition: Grammairien belge (1895-1980), auteur du Bon Usage.
- lemma: Charles De Coster
  kind: person
  definition: Écrivain belge (1827-1879), auteur de La Légende d'Ulenspiegel.
- lemma: Georges Rodenbach
  kind: person
  definition: Écrivain belge (1855-1898), auteur de Bruges-la-Morte.
  isCommon: false
- lemma: Michel de Ghelderode
  kind: person
  definition: Auteur dramatique belge (1898-1962), auteur de La Balade du Grand Macabre.
  isCommon: false
- lemma: Maurice Carême
  kind: person
  definition: Poète belge (1899-1978), auteur de Mère et de poèmes pour l'enfance.
- lemma: Henry Bauchau
  kind: person
  definition: Écrivain et psychanalyste belge (1913-2012), auteur d'Œdipe sur la route et d'Antigone.
  isCommon: false
- lemma: André Franquin
  kind: person
  definition: Auteur de bande dessinée belge (1924-1997), créateur de Gaston Lagaffe et du Marsupilami.
- lemma: Jacqueline Harpman
  kind: person
  definition: Romancière belge (1929-2012), autrice de Moi qui n'ai pas connu les hommes et d'Orlanda.
  isCommon: false
- lemma: Camille Lemonnier
  kind: person
  definition: Écrivain belge (1844-1913), auteur d'Un mâle.
  isCommon: false
- lemma: Georges Simenon
  kind: person
  definition: Romancier belge (1903-1989), créateur du commissaire Maigret.
- lemma: Hergé
  kind: person
  forms: [Georges Remi]
  definition: Auteur de bande dessinée belge (1907-1983), créateur de Tintin.
- lemma: Charles Ferdinand Ramuz
  kind: person
  definition: Écrivain suisse (1878-1947), auteur de La Grande Peur dans la montagne et de Derborence.
- lemma: Nicolas Bouvier
  kind: person
  definition: Écrivain et voyageur suisse (1929-1998), auteur de L'Usage du monde.
- lemma: Jacques Chessex
  kind: person
  definition: Écrivain suisse (1934-2009), auteur de L'Ogre, prix Goncourt en 1973.
  isCommon: false
- lemma: Albert Cohen
  kind: person
  definition: Écrivain suisse (1895-1981), auteur de Belle du Seigneur et du Livre de ma mère.
- lemma: Corinna Bille
  kind: person
  definition: Écrivaine suisse (1912-1979), autrice de Théoda et de La Demoiselle sauvage.
  isCommon: false
- lemma: Gustave Roud
  kind: person
  definition: Poète suisse (1897-1976), auteur d'Air de la solitude.
  isCommon: false
- lemma: Maurice Chappaz
  kind: person
  definition: Écrivain suisse (1916-2009), auteur du Portrait des Valaisans.
  isCommon: false
- lemma: Léopold Sédar Senghor
  kind: person
  definition: Poète et homme d'État sénégalais (1906-2001), chantre de la négritude, premier président du Sénégal.
- lemma: Aimé Césaire
  kind: person
  definition: Écrivain et homme politique martiniquais (1913-2008), auteur du Cahier d'un retour au pays natal.
- lemma: Léon-Gontran Damas
  kind: person
  definition: Poète guyanais (1912-1978), l'un des fondateurs de la négritude, auteur de Pigments.
- lemma: Ahmadou Kourouma
  kind: person
  definition: Romancier ivoirien (1927-2003), auteur des Soleils des indépendances et d'Allah n'est pas obligé.
- lemma: Amadou Hampâté Bâ
  kind: person
  forms: [Hampâté Bâ]
  definition: Écrivain et ethnologue malien (vers 1900-1991), défenseur de la tradition orale, auteur d'Amkoullel, l'enfant peul.
- lemma: Camara Laye
  kind: person
  definition: Écrivain guinéen (1928-1980), auteur de L'Enfant noir.
- lemma: Cheikh Hamidou Kane
  kind: person
  definition: Écrivain sénégalais (né en 1928), auteur de L'Aventure ambiguë.
- lemma: Mariama Bâ
  kind: person
  definition: Romancière sénégalaise (1929-1981), autrice d'Une si longue lettre.
- lemma: Birago Diop
  kind: person
  definition: Écrivain sénégalais (1906-1989), auteur des Contes d'Amadou Koumba.
- lemma: Ferdinand Oyono
  kind: person
  definition: Romancier et diplomate camerounais (1929-2010), auteur d'Une vie de boy.
  isCommon: false
- lemma: Sony Labou Tansi
  kind: person
  forms: [Labou Tansi]
  definition: Écrivain congolais (1947-1995), auteur de La Vie et demie.
  isCommon: false
- lemma: Tchicaya U Tam'si
  kind: person
  definition: Poète et romancier congolais (1931-1988), auteur d'Épitomé.
  isCommon: false
- lemma: Bernard Dadié
  kind: person
  definition: Écrivain ivoirien (1916-2019), auteur de Climbié et du Pagne noir.
  isCommon: false
- lemma: Henri Lopes
  kind: person
  definition: Romancier et homme politique congolais (1937-2023), auteur du Pleurer-Rire.
  isCommon: false
- lemma: Yambo Ouologuem
  kind: person
  definition: Écrivain malien (1940-2017), auteur du Devoir de violence.
  isCommon: false
- lemma: Aminata Sow Fall
  kind: person
  forms: [Sow Fall]
  definition: Romancière sénégalaise (née en 1941), autrice de La Grève des bàttu.
  isCommon: false
- lemma: Tierno Monénembo
  kind: person
  definition: Romancier guinéen (né en 1947), auteur du Roi de Kahel.
  isCommon: false
- lemma: Mohamed Mbougar Sarr
  kind: person
  forms: [Mbougar Sarr]
  definition: Romancier sénégalais (né en 1990), auteur de La Plus Secrète Mémoire des hommes, prix Goncourt en 2021.
  isCommon: false
- lemma: Jean-Joseph Rabearivelo
  kind: person
  definition: Poète malgache (mort en 1937), auteur de Presque-songes et de Traduit de la nuit.
  isCommon: false
- lemma: Mohammed Dib
  kind: person
  definition: Écrivain algérien (1920-2003), auteur de La Grande Maison et de L'Incendie.
- lemma: Mouloud Feraoun
  kind: person
  definition: Écrivain algérien (1913-1962), auteur du Fils du pauvre.
- lemma: Mouloud Mammeri
  kind: person
  definition: Écrivain et linguiste algérien (1917-1989), auteur de La Colline oubliée.
  isCommon: false
- lemma: Driss Chraïbi
  kind: person
  definition: Romancier marocain (1926-2007), auteur du Passé simple.
  isCommon: false
- lemma: Georges Schehadé
  kind: person
  definition: Poète et auteur dramatique libanais (1905-1989), auteur de L'Émigré de Brisbane.
  isCommon: false
- lemma: Jacques Roumain
  kind: person
  definition: Écrivain haïtien (1907-1944), auteur de Gouverneurs de la rosée.
- lemma: Jacques Stephen Alexis
  kind: person
  definition: Romancier haïtien (1922-1961), auteur de Compère général Soleil.
  isCommon: false
- lemma: René Depestre
  kind: person
  definition: Écrivain haïtien (né en 1926), auteur de Hadriana dans tous mes rêves.
  isCommon: false
- lemma: Frankétienne
  kind: person
  definition: Écrivain et peintre haïtien (1936-2025), auteur de Dézafi.
  isCommon: false
- lemma: Simone Schwarz-Bart
  kind: person
  definition: Romancière guadeloupéenne (née en 1938), autrice de Pluie et vent sur Télumée Miracle.
  isCommon: false
- lemma: René Maran
  kind: person
  definition: Écrivain français d'origine guyanaise (1887-1960), auteur de Batouala, prix Goncourt en 1921.
  isCommon: false
- lemma: Joseph Zobel
  kind: person
  definition: Écrivain martiniquais (1915-2006), auteur de La Rue Cases-Nègres.
  isCommon: false
- lemma: Maryse Condé
  kind: person
  definition: Romancière guadeloupéenne (1934-2024), autrice de Ségou et de Moi, Tituba, sorcière.
- lemma: Mongo Beti
  kind: person
  definition: Romancier camerounais (1932-2001), auteur de Ville cruelle et du Pauvre Christ de Bomba.
- lemma: Édouard Glissant
  kind: person
  definition: Écrivain martiniquais (1928-2011), penseur de la créolisation, auteur de La Lézarde et du Discours antillais.
- lemma: Patrick Chamoiseau
  kind: person
  definition: Écrivain martiniquais (né en 1953), auteur de Texaco, prix Goncourt en 1992.
- lemma: Yasmina Khadra
  kind: person
  definition: Romancier algérien (né en 1955), auteur de L'Attentat et des Hirondelles de Kaboul.
  isCommon: false
- lemma: Rachid Boudjedra
  kind: person
  definition: Écrivain algérien (né en 1941), auteur de La Répudiation.
  isCommon: false
- lemma: Léonora Miano
  kind: person
  definition: Romancière franco-camerounaise (née en 1973), autrice de La Saison de l'ombre.
  isCommon: false
- lemma: Calixthe Beyala
  kind: person
  definition: Romancière franco-camerounaise (née en 1961), autrice des Honneurs perdus.
  isCommon: false
- lemma: Cheikh Anta Diop
  kind: person
  definition: Historien et anthropologue sénégalais (1923-1986), spécialiste des civilisations africaines.
  isCommon: false
- lemma: Raphaël Confiant
  kind: person
  definition: Écrivain martiniquais (né en 1951), coauteur de l'Éloge de la créolité.
  isCommon: false
- lemma: Wajdi Mouawad
  kind: person
  definition: Auteur dramatique et metteur en scène libano-québécois (né en 1968), auteur d'Incendies.
  isCommon: false
- lemma: Marie Laberge
  kind: person
  definition: Écrivaine québécoise (née en 1950), autrice de la trilogie Le Goût du bonheur.
  isCommon: false
- lemma: Alice Rivaz
  kind: person
  definition: Romancière suisse (1901-1998), autrice de La Paix des ruches.
  isCommon: false
- lemma: Ella Maillart
  kind: person
  definition: Voyageuse et écrivaine suisse (1903-1997), autrice d'Oasis interdites.
  isCommon: false
- lemma: Peyo
  kind: person
  definition: Auteur de bande dessinée belge (1928-1992), créateur des Schtroumpfs.
