- lemma: Léonard de Vinci
  kind: person
  definition: Peintre, ingénieur et savant italien (1452-1519), auteur de La Joconde et de La Cène.
- lemma: Michel-Ange
  kind: person
  definition: Sculpteur, peintre et architecte italien (1475-1564), auteur du David et des fresques de la chapelle Sixtine.
- lemma: Albrecht Dürer
  kind: person
  definition: Peintre et graveur allemand (1471-1528), maître de la Renaissance dans le nord de l'Europe.
- lemma: Vincent van Gogh
  kind: person
  definition: Peintre néerlandais (1853-1890), auteur des Tournesols et de La Nuit étoilée.
- lemma: Claude Monet
  kind: person
  definition: Peintre français (1840-1926), chef de file de l'impressionnisme, auteur des Nymphéas.
- lemma: Pablo Picasso
  kind: person
  definition: Peintre et sculpteur espagnol (1881-1973), fondateur du cubisme avec Braque, auteur de Guernica.
- lemma: Salvador Dalí
  kind: person
  definition: Peintre surréaliste espagnol (1904-1989), auteur de La Persistance de la mémoire.
- lemma: Frida Kahlo
  kind: person
  definition: Peintre mexicaine (1907-1954), connue pour ses autoportraits.
- lemma: Jean Paul Riopelle
  kind: person
  definition: Peintre et sculpteur québécois (1923-2002), signataire du manifeste Refus global.
- lemma: Paul-Émile Borduas
  kind: person
  definition: Peintre québécois (1905-1960), chef de file des automatistes, auteur de Refus global.
  isCommon: false
- lemma: Wolfgang Amadeus Mozart
  kind: person
  definition: Compositeur autrichien (1756-1791), auteur de Don Giovanni, de La Flûte enchantée et d'un Requiem.
- lemma: Ludwig van Beethoven
  kind: person
  forms: [Beethoven]
  definition: Compositeur allemand (1770-1827), auteur de neuf symphonies et de trente-deux sonates pour piano.
- lemma: Jean-Sébastien Bach
  kind: person
  definition: Compositeur allemand (1685-1750), auteur du Clavier bien tempéré et de la Passion selon saint Matthieu.
- lemma: Édith Piaf
  kind: person
  definition: Chanteuse française (1915-1963), interprète de La Vie en rose et de l'Hymne à l'amour.
- lemma: Charles Aznavour
  kind: person
  definition: Auteur-compositeur et chanteur français (1924-2018), interprète de La Bohème.
- lemma: Serge Gainsbourg
  kind: person
  definition: Auteur-compositeur et chanteur français (1928-1991), auteur de La Javanaise.
- lemma: Jacques Brel
  kind: person
  definition: Auteur-compositeur et chanteur belge (1929-1978), auteur de Ne me quitte pas et du Plat Pays.
- lemma: Johnny Hallyday
  kind: person
  definition: Chanteur français (1943-2017), qui popularisa le rock en France.
- lemma: Claude François
  kind: person
  definition: Chanteur français (1939-1978), créateur de Comme d'habitude.
- lemma: Dalida
  kind: person
  definition: Chanteuse française (1933-1987), née au Caire dans une famille italienne.
- lemma: Céline Dion
  kind: person
  definition: Chanteuse québécoise (née en 1968).
- lemma: Stromae
  kind: person
  definition: Auteur-compositeur et chanteur belge (né en 1985).
- lemma: Michael Jackson
  kind: person
  definition: Chanteur et danseur américain (1958-2009), interprète de Thriller.
- lemma: Madonna
  kind: person
  definition: Chanteuse américaine (née en 1958).
- lemma: Elvis Presley
  kind: person
  definition: Chanteur américain (1935-1977), pionnier du rock and roll.
- lemma: John Lennon
  kind: person
  definition: Auteur-compositeur et chanteur britannique (1940-1980), cofondateur des Beatles.
- lemma: Freddie Mercury
  kind: person
  definition: Chanteur britannique (1946-1991), voix du groupe Queen.
- lemma: David Bowie
  kind: person
  definition: Auteur-compositeur et chanteur britannique (1947-2016).
- lemma: Elton John
  kind: person
  definition: Chanteur, pianiste et compositeur britannique (né en 1947).
- lemma: Bob Marley
  kind: person
  definition: Auteur-compositeur et chanteur jamaïcain (1945-1981), figure majeure du reggae.
- lemma: Jimi Hendrix
  kind: person
  definition: Guitariste et chanteur américain (1942-1970).
- lemma: Kurt Cobain
  kind: person
  definition: Chanteur et guitariste américain (1967-1994), cofondateur du groupe Nirvana.
- lemma: Taylor Swift
  kind: person
  definition: Autrice-compositrice et chanteuse américaine (née en 1989).
- lemma: Charlie Chaplin
  kind: person
  definition: Acteur et cinéaste britannique (1889-1977), créateur de Charlot, auteur des Temps modernes.
- lemma: Alfred Hitchcock
  kind: person
  definition: Cinéaste britannique naturalisé américain (1899-1980), maître du suspense, auteur de Psychose.
- lemma: Steven Spielberg
  kind: person
  definition: Cinéaste américain (né en 1946), auteur des Dents de la mer et de La Liste de Schindler.
- lemma: Marilyn Monroe
  kind: person
  definition: Actrice américaine (1926-1962), interprète de Certains l'aiment chaud.
- lemma: Bruce Lee
  kind: person
  definition: Acteur et maître d'arts martiaux sino-américain (1940-1973).
- lemma: Tom Hanks
  kind: person
  definition: Acteur américain (né en 1956), interprète de Forrest Gump.
- lemma: Leonardo DiCaprio
  kind: person
  definition: Acteur américain (né en 1974), interprète de Titanic.
- lemma: Arnold Schwarzenegger
  kind: person
  definition: Acteur et homme politique américain d'origine autrichienne (né en 1947).
- lemma: Louis de Funès
  kind: person
  forms: [de Funès]
  definition: Acteur comique français (1914-1983), interprète de La Grande Vadrouille.
- lemma: Jean-Paul Belmondo
  kind: person
  definition: Acteur français (1933-2021), révélé par À bout de souffle.
- lemma: Alain Delon
  kind: person
  definition: Acteur français (1935-2024), interprète du Guépard et du Samouraï.
- lemma: Brigitte Bardot
  kind: person
  definition: Actrice française (1934-2025), révélée par Et Dieu… créa la femme.
  isCommon: false
- lemma: Gérard Depardieu
  kind: person
  definition: Acteur français (né en 1948), interprète de Cyrano de Bergerac.
  isCommon: false
- lemma: Marion Cotillard
  kind: person
  definition: Actrice française (née en 1975), interprète d'Édith Piaf dans La Môme.
- lemma: Jean Dujardin
  kind: person
  definition: Acteur français (né en 1972), interprète de The Artist.
- lemma: Omar Sy
  kind: person
  definition: Acteur français (né en 1978), interprète d'Intouchables.
- lemma: Georges Braque
  kind: person
  definition: Peintre français (1882-1963), fondateur du cubisme avec Picasso.
- lemma: Coco Chanel
  kind: person
  definition: Couturière française (1883-1971), fondatrice de la maison Chanel.
- lemma: Claude Lorrain
  kind: person
  forms: [Claude Gellée]
  definition: Peintre lorrain établi à Rome (vers 1600-1682), maître du paysage classique.
  encyclopediaTitle: Claude Gellée
- lemma: André Le Nôtre
  kind: person
  definition: Jardinier français (1613-1700), créateur des jardins de Versailles.
- lemma: Paul Klee
  kind: person
  definition: Peintre allemand né en Suisse (1879-1940), professeur au Bauhaus.
- lemma: Paul Delvaux
  kind: person
  definition: Peintre belge (1897-1994), proche du surréalisme.
  isCommon: false
- lemma: Robert Lepage
  kind: person
  definition: Metteur en scène et cinéaste québécois (né en 1957).
  isCommon: false
