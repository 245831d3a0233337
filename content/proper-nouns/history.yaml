- lemma: Moïse
  kind: person
  definition: Prophète qui, selon la Bible, fit sortir les Hébreux d'Égypte et reçut les Tables de la Loi.
- lemma: Toutânkhamon
  kind: person
  definition: Pharaon de la XVIIIᵉ dynastie (XIVᵉ siècle av. J.-C.), dont le tombeau fut découvert en 1922.
- lemma: Alexandre le Grand
  kind: person
  definition: Roi de Macédoine (356-323 av. J.-C.), conquérant de l'Empire perse.
- lemma: Jules César
  kind: person
  definition: Général et homme d'État romain (100-44 av. J.-C.), conquérant des Gaules.
- lemma: Cléopâtre
  kind: person
  definition: Dernière reine de l'Égypte antique (69-30 av. J.-C.), alliée de César puis d'Antoine.
  encyclopediaTitle: Cléopâtre VII
- lemma: Vercingétorix
  kind: person
  definition: Chef gaulois (mort en 46 av. J.-C.), vaincu par César à Alésia.
- lemma: Charlemagne
  kind: person
  definition: Roi des Francs (mort en 814), couronné empereur d'Occident en 800.
- lemma: Jeanne d'Arc
  kind: person
  definition: Héroïne française (vers 1412-1431), qui délivra Orléans et fut brûlée à Rouen.
- lemma: Louis XIV
  kind: person
  forms: [Roi-Soleil]
  definition: Roi de France de 1643 à 1715, né en 1638, qui porta la monarchie absolue à son apogée.
- lemma: Louis XVI
  kind: person
  definition: Roi de France de 1774 à 1792, né en 1754, guillotiné en 1793.
- lemma: Marie-Antoinette
  kind: person
  definition: Reine de France (1755-1793), épouse de Louis XVI, guillotinée sous la Révolution.
  encyclopediaTitle: Marie-Antoinette d'Autriche
- lemma: Georges Danton
  kind: person
  definition: Homme politique français (1759-1794), orateur de la Révolution, guillotiné sous la Terreur.
- lemma: Napoléon Ier
  kind: person
  forms: [Napoléon, Bonaparte, Napoléon Bonaparte]
  definition: Empereur des Français de 1804 à 1814 et en 1815, né à Ajaccio en 1769, mort à Sainte-Hélène en 1821.
- lemma: Charles de Gaulle
  kind: person
  forms: [de Gaulle]
  definition: Général et homme d'État français (1890-1970), chef de la France libre, fondateur de la Vᵉ République.
- lemma: François Mitterrand
  kind: person
  definition: Homme d'État français (1916-1996), président de la République de 1981 à 1995.
- lemma: Jacques Chirac
  kind: person
  definition: Homme d'État français (1932-2019), président de la République de 1995 à 2007.
- lemma: Nicolas Sarkozy
  kind: person
  definition: Homme d'État français (né en 1955), président de la République de 2007 à 2012.
  isCommon: false
- lemma: François Hollande
  kind: person
  definition: Homme d'État français (né en 1954), président de la République de 2012 à 2017.
- lemma: Emmanuel Macron
  kind: person
  definition: Homme d'État français (né en 1977), élu président de la République en 2017 et réélu en 2022.
- lemma: Marine Le Pen
  kind: person
  definition: Femme politique française (née en 1968), qui prit en 2011 la tête du Front national, devenu Rassemblement national.
  isCommon: false
- lemma: Simone Veil
  kind: person
  definition: Femme d'État française (1927-2017), rescapée d'Auschwitz, qui fit légaliser l'avortement en 1975.
- lemma: Louis-Joseph Papineau
  kind: person
  definition: Homme politique du Bas-Canada (1786-1871), chef du Parti patriote.
- lemma: Maurice Duplessis
  kind: person
  definition: Homme politique québécois (1890-1959), Premier ministre du Québec de 1936 à 1939 et de 1944 à 1959.
- lemma: René Lévesque
  kind: person
  definition: Homme politique québécois (1922-1987), fondateur du Parti québécois, Premier ministre du Québec de 1976 à 1985.
- lemma: George Washington
  kind: person
  definition: Général et homme d'État américain (1732-1799), premier président des États-Unis.
- lemma: Abraham Lincoln
  kind: person
  definition: Homme d'État américain (1809-1865), président des États-Unis pendant la guerre de Sécession.
- lemma: John F. Kennedy
  kind: person
  definition: Homme d'État américain (1917-1963), président des États-Unis de 1961 à son assassinat.
  encyclopediaTitle: John Fitzgerald Kennedy
- lemma: Martin Luther King
  kind: person
  forms: [Luther King]
  definition: Pasteur américain (1929-1968), chef du mouvement des droits civiques, prix Nobel de la paix en 1964.
- lemma: Barack Obama
  kind: person
  definition: Homme d'État américain (né en 1961), président des États-Unis de 2009 à 2017.
- lemma: Donald Trump
  kind: person
  definition: Homme d'affaires et homme d'État américain (né en 1946), élu président des États-Unis en 2016 et en 2024.
  isCommon: false
- lemma: Joe Biden
  kind: person
  definition: Homme d'État américain (né en 1942), président des États-Unis de 2021 à 2025.
- lemma: Winston Churchill
  kind: person
  definition: Homme d'État britannique (1874-1965), Premier ministre pendant la Seconde Guerre mondiale.
- lemma: Élisabeth II
  kind: person
  forms: [Elizabeth II]
  definition: Reine du Royaume-Uni de 1952 à 2022, née en 1926.
- lemma: Charles III
  kind: person
  definition: Roi du Royaume-Uni (né en 1948), monté sur le trône en 2022.
- lemma: Nelson Mandela
  kind: person
  definition: Homme d'État sud-africain (1918-2013), adversaire de l'apartheid, président de 1994 à 1999.
- lemma: Che Guevara
  kind: person
  definition: Révolutionnaire argentin (1928-1967), l'un des chefs de la révolution cubaine.
  isCommon: false
- lemma: Joseph Staline
  kind: person
  definition: Dictateur soviétique (1878-1953), maître de l'URSS de la fin des années 1920 à sa mort.
  isCommon: false
- lemma: Vladimir Poutine
  kind: person
  definition: Homme d'État russe (né en 1952), élu président de la Russie pour la première fois en 2000.
  isCommon: false
- lemma: Mohandas Karamchand Gandhi
  kind: person
  forms: [Mahatma Gandhi]
  definition: Homme politique et guide spirituel indien (1869-1948), artisan non violent de l'indépendance de l'Inde.
- lemma: Toussaint Louverture
  kind: person
  definition: Général haïtien (vers 1743-1803), ancien esclave, chef de la révolution de Saint-Domingue.
- lemma: Léon Blum
  kind: person
  definition: Homme d'État français (1872-1950), chef du gouvernement du Front populaire en 1936.
- lemma: Louise Michel
  kind: person
  definition: Institutrice et militante anarchiste française (1830-1905), figure de la Commune de Paris.
- lemma: Madame de Pompadour
  kind: person
  definition: Favorite de Louis XV (1721-1764), protectrice des arts et des philosophes.
- lemma: Thomas Jefferson
  kind: person
  definition: Homme d'État américain (1743-1826), rédacteur de la Déclaration d'indépendance, troisième président des États-Unis.
- lemma: Néfertiti
  kind: person
  definition: Reine d'Égypte (XIVᵉ siècle av. J.-C.), épouse d'Akhenaton.
- lemma: Spartacus
  kind: person
  definition: Gladiateur thrace (mort en 71 av. J.-C.), chef d'une révolte d'esclaves contre Rome.
- lemma: Aliénor d'Aquitaine
  kind: person
  forms: [Aliénor]
  definition: Duchesse d'Aquitaine (vers 1122-1204), reine de France puis d'Angleterre.
- lemma: Victor Schœlcher
  kind: person
  definition: Homme politique français (1804-1893), artisan de l'abolition de l'esclavage en 1848.
- lemma: Jeanne Mance
  kind: person
  definition: Pionnière de la Nouvelle-France (1606-1673), cofondatrice de Montréal.
  isCommon: false
- lemma: Louis Riel
  kind: person
  definition: Chef métis canadien (1844-1885), fondateur du Manitoba.
  isCommon: false
- lemma: Wilfrid Laurier
  kind: person
  definition: Homme d'État canadien (1841-1919), premier francophone à devenir Premier ministre du Canada.
