- lemma: Archimède
  kind: person
  definition: Savant grec de Syracuse (vers 287-212 av. J.-C.), fondateur de l'hydrostatique.
- lemma: Galilée
  kind: person
  forms: [Galileo Galilei]
  definition: Physicien et astronome italien (1564-1642), défenseur du système de Copernic.
  encyclopediaTitle: Galilée (savant)
- lemma: Isaac Newton
  kind: person
  definition: Physicien et mathématicien anglais (1642-1727), qui formula la loi de la gravitation universelle.
- lemma: Charles Darwin
  kind: person
  definition: Naturaliste britannique (1809-1882), auteur de la théorie de l'évolution par la sélection naturelle.
- lemma: Louis Pasteur
  kind: person
  definition: Chimiste et biologiste français (1822-1895), fondateur de la microbiologie, inventeur du vaccin contre la rage.
- lemma: Marie Curie
  kind: person
  definition: Physicienne et chimiste française d'origine polonaise (1867-1934), qui découvrit le radium avec Pierre Curie, deux fois prix Nobel.
- lemma: Pierre Curie
  kind: person
  definition: Physicien français (1859-1906), qui découvrit le polonium et le radium avec Marie Curie.
- lemma: Albert Einstein
  kind: person
  definition: Physicien d'origine allemande (1879-1955), auteur de la théorie de la relativité.
- lemma: Alexander Fleming
  kind: person
  definition: Médecin britannique (1881-1955), qui découvrit la pénicilline.
- lemma: Thomas Edison
  kind: person
  definition: Inventeur américain (1847-1931), créateur du phonographe.
- lemma: Nikola Tesla
  kind: person
  definition: Ingénieur américain d'origine serbe (1856-1943), pionnier du courant alternatif.
- lemma: Alan Turing
  kind: person
  definition: Mathématicien britannique (1912-1954), l'un des fondateurs de l'informatique.
- lemma: Stephen Hawking
  kind: person
  definition: Physicien britannique (1942-2018), spécialiste des trous noirs.
- lemma: Christophe Colomb
  kind: person
  definition: Navigateur génois (1451-1506), qui atteignit l'Amérique en 1492 au service de l'Espagne.
- lemma: Jacques-Yves Cousteau
  kind: person
  definition: Océanographe et cinéaste français (1910-1997), auteur du Monde du silence.
- lemma: Youri Gagarine
  kind: person
  definition: Cosmonaute soviétique (1934-1968), premier homme dans l'espace, en 1961.
- lemma: Neil Armstrong
  kind: person
  definition: Astronaute américain (1930-2012), premier homme à marcher sur la Lune, en 1969.
- lemma: Thomas Pesquet
  kind: person
  definition: Spationaute français (né en 1978).
- lemma: Steve Jobs
  kind: person
  definition: Entrepreneur américain (1955-2011), cofondateur d'Apple.
- lemma: Bill Gates
  kind: person
  definition: Informaticien et entrepreneur américain (né en 1955), cofondateur de Microsoft.
- lemma: Elon Musk
  kind: person
  definition: Entrepreneur américain d'origine sud-africaine (né en 1971), fondateur de SpaceX.
  isCommon: false
- lemma: Jeff Bezos
  kind: person
  definition: Entrepreneur américain (né en 1964), fondateur d'Amazon.
  isCommon: false
- lemma: Mark Zuckerberg
  kind: person
  definition: Entrepreneur américain (né en 1984), cofondateur de Facebook.
  isCommon: false
- lemma: Auguste Lumière
  kind: person
  definition: Industriel et biologiste français (1862-1954), inventeur du cinématographe avec son frère Louis.
  encyclopediaTitle: Auguste et Louis Lumière
- lemma: Louis Lumière
  kind: person
  definition: Ingénieur et industriel français (1864-1948), inventeur du cinématographe avec son frère Auguste.
  encyclopediaTitle: Auguste et Louis Lumière
