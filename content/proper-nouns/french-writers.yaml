- lemma: Victor Hugo
  frequency: 3.9
  kind: person
  definition: Écrivain français (1802-1885), chef de file du romantisme, auteur des Misérables et des Contemplations.
- lemma: Molière
  kind: person
  forms: [Jean-Baptiste Poquelin]
  definition: Auteur dramatique et comédien français (1622-1673), auteur du Tartuffe, du Misanthrope et de L'Avare.
- lemma: Voltaire
  kind: person
  forms: [François-Marie Arouet]
  definition: Écrivain et philosophe français (1694-1778), figure des Lumières, auteur de Candide et du Traité sur la tolérance.
- lemma: Jean de La Fontaine
  kind: person
  definition: Poète français (1621-1695), auteur des Fables et des Contes.
- lemma: Jules Verne
  kind: person
  definition: Écrivain français (1828-1905), auteur de Vingt Mille Lieues sous les mers et du Tour du monde en quatre-vingts jours.
- lemma: Émile Zola
  kind: person
  definition: Écrivain français (1840-1902), chef de file du naturalisme, auteur de Germinal et défenseur de Dreyfus.
- lemma: Antoine de Saint-Exupéry
  kind: person
  definition: Écrivain et aviateur français (1900-1944), auteur de Vol de nuit et du Petit Prince.
- lemma: Montesquieu
  kind: person
  definition: Écrivain et philosophe français (1689-1755), auteur des Lettres persanes et de L'Esprit des lois.
- lemma: Gérard de Nerval
  kind: person
  definition: Écrivain français (1808-1855), auteur des Filles du feu, des Chimères et d'Aurélia.
- lemma: Madame de Sévigné
  kind: person
  definition: Épistolière française (1626-1696), célèbre pour ses lettres à sa fille.
- lemma: Claude Favre de Vaugelas
  kind: person
  definition: Grammairien français (1585-1650), auteur des Remarques sur la langue française.
- lemma: Chrétien de Troyes
  kind: person
  definition: Poète français du XIIᵉ siècle, auteur des romans Yvain, Lancelot et Perceval.
- lemma: François Villon
  kind: person
  definition: Poète français (né en 1431, disparu en 1463), auteur du Testament et de la Ballade des pendus.
- lemma: François Rabelais
  kind: person
  definition: Écrivain et humaniste français (mort en 1553), auteur de Pantagruel et de Gargantua.
- lemma: Pierre de Ronsard
  kind: person
  definition: Poète français (1524-1585), chef de la Pléiade, auteur des Odes et des Amours.
- lemma: Joachim du Bellay
  kind: person
  definition: Poète français (vers 1522-1560), auteur des Regrets et de la Défense et illustration de la langue française.
- lemma: Michel de Montaigne
  kind: person
  definition: Écrivain et philosophe français (1533-1592), auteur des Essais.
- lemma: Pierre Corneille
  kind: person
  definition: Poète dramatique français (1606-1684), auteur du Cid, d'Horace et de Cinna.
- lemma: Jean Racine
  kind: person
  definition: Poète tragique français (1639-1699), auteur d'Andromaque, de Britannicus et de Phèdre.
- lemma: Blaise Pascal
  kind: person
  definition: Mathématicien, physicien et écrivain français (1623-1662), auteur des Provinciales et des Pensées.
- lemma: René Descartes
  kind: person
  definition: Philosophe et mathématicien français (1596-1650), auteur du Discours de la méthode.
- lemma: Nicolas Boileau
  kind: person
  definition: Poète français (1636-1711), théoricien du classicisme, auteur des Satires et de L'Art poétique.
- lemma: Charles Perrault
  kind: person
  definition: Écrivain français (1628-1703), auteur des Contes de ma mère l'Oye.
- lemma: Marivaux
  kind: person
  definition: Écrivain français (1688-1763), auteur du Jeu de l'amour et du hasard et des Fausses Confidences.
- lemma: Denis Diderot
  kind: person
  definition: Écrivain et philosophe français (1713-1784), directeur de l'Encyclopédie, auteur de Jacques le Fataliste.
- lemma: Jean-Jacques Rousseau
  kind: person
  definition: Écrivain et philosophe genevois (1712-1778), auteur du Contrat social, d'Émile et des Confessions.
- lemma: Pierre-Augustin Caron de Beaumarchais
  kind: person
  definition: Écrivain français (1732-1799), auteur du Barbier de Séville et du Mariage de Figaro.
- lemma: François-René de Chateaubriand
  kind: person
  definition: Écrivain et homme politique français (1768-1848), auteur de René et des Mémoires d'outre-tombe.
- lemma: Alphonse de Lamartine
  kind: person
  definition: Poète et homme politique français (1790-1869), auteur des Méditations poétiques.
- lemma: Alfred de Musset
  kind: person
  definition: Écrivain français (1810-1857), auteur de Lorenzaccio et des Nuits.
- lemma: Stendhal
  kind: person
  forms: [Henri Beyle]
  definition: Écrivain français (1783-1842), auteur du Rouge et le Noir et de La Chartreuse de Parme.
- lemma: Honoré de Balzac
  kind: person
  definition: Écrivain français (1799-1850), auteur de La Comédie humaine.
- lemma: George Sand
  kind: person
  definition: Écrivaine française (1804-1876), autrice de La Mare au diable et de La Petite Fadette.
- lemma: Alexandre Dumas
  kind: person
  definition: Écrivain français (1802-1870), auteur des Trois Mousquetaires et du Comte de Monte-Cristo.
- lemma: Gustave Flaubert
  kind: person
  definition: Écrivain français (1821-1880), auteur de Madame Bovary et de L'Éducation sentimentale.
- lemma: Charles Baudelaire
  kind: person
  definition: Poète français (1821-1867), auteur des Fleurs du mal et du Spleen de Paris.
- lemma: Paul Verlaine
  kind: person
  definition: Poète français (1844-1896), auteur des Poèmes saturniens et des Fêtes galantes.
- lemma: Arthur Rimbaud
  kind: person
  definition: Poète français (1854-1891), auteur d'Une saison en enfer et des Illuminations.
- lemma: Guy de Maupassant
  kind: person
  definition: Écrivain français (1850-1893), auteur de Boule de suif, de Bel-Ami et du Horla.
- lemma: Marcel Proust
  kind: person
  definition: Écrivain français (1871-1922), auteur d'À la recherche du temps perdu.
- lemma: Guillaume Apollinaire
  kind: person
  definition: Poète français (1880-1918), auteur d'Alcools et de Calligrammes.
- lemma: Jean-Paul Sartre
  kind: person
  definition: Philosophe et écrivain français (1905-1980), figure de l'existentialisme, auteur de La Nausée.
- lemma: Simone de Beauvoir
  kind: person
  definition: Écrivaine et philosophe française (1908-1986), autrice du Deuxième Sexe.
- lemma: Albert Camus
  kind: person
  definition: Écrivain français (1913-1960), auteur de L'Étranger et de La Peste, prix Nobel de littérature en 1957.
- lemma: Émile Littré
  kind: person
  definition: Lexicographe et philosophe français (1801-1881), auteur du Dictionnaire de la langue française.
- lemma: Pierre Larousse
  kind: person
  definition: Lexicographe et éditeur français (1817-1875), auteur du Grand Dictionnaire universel du XIXᵉ siècle.
- lemma: Antoine Furetière
  kind: person
  definition: Écrivain et lexicographe français (1619-1688), auteur d'un Dictionnaire universel.
  isCommon: false
- lemma: Paul Robert
  kind: person
  definition: Lexicographe français (1910-1980), auteur du Dictionnaire alphabétique et analogique de la langue française.
  encyclopediaTitle: Paul Robert (lexicographe)
  isCommon: false
- lemma: Alain Rey
  kind: person
  definition: Linguiste et lexicographe français (1928-2020), directeur du Dictionnaire historique de la langue française.
  isCommon: false
- lemma: Jacques-Bénigne Bossuet
  kind: person
  definition: Évêque et écrivain français (1627-1704), auteur de sermons et des Oraisons funèbres.
- lemma: Marie de France
  kind: person
  definition: Poétesse de langue française de la seconde moitié du XIIᵉ siècle, autrice de Lais et de Fables.
  encyclopediaTitle: Marie de France (poétesse)
- lemma: Jean de Meung
  kind: person
  definition: Poète français (vers 1240-vers 1305), auteur de la seconde partie du Roman de la Rose.
  isCommon: false
- lemma: Philippe de Commynes
  kind: person
  definition: Chroniqueur de langue française (vers 1447-1511), conseiller de Louis XI, auteur de Mémoires.
  isCommon: false
- lemma: Marguerite de Navarre
  kind: person
  forms: [Marguerite d'Angoulême]
  definition: Reine de Navarre et femme de lettres (1492-1549), sœur de François Iᵉʳ, autrice de L'Heptaméron.
  encyclopediaTitle: Marguerite de Valois-Angoulême
- lemma: Maurice Scève
  kind: person
  definition: Poète lyonnais du XVIᵉ siècle, auteur de Délie.
  isCommon: false
- lemma: Agrippa d'Aubigné
  kind: person
  definition: Écrivain et homme de guerre protestant français (1552-1630), auteur des Tragiques.
  encyclopediaTitle: Théodore Agrippa d'Aubigné
- lemma: Vauvenargues
  kind: person
  definition: Moraliste français (1715-1747), auteur de Réflexions et maximes.
  encyclopediaTitle: Luc de Clapiers, marquis de Vauvenargues
  isCommon: false
- lemma: Frédéric Dard
  kind: person
  forms: [San-Antonio]
  definition: Romancier français (1921-2000), créateur du commissaire San-Antonio.
- lemma: Raymond Devos
  kind: person
  definition: Humoriste français né en Belgique (1922-2006), virtuose du jeu de mots.
