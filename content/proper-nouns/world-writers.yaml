- lemma: Homère
  kind: person
  definition: Poète grec (VIIIᵉ siècle av. J.-C.) à qui la tradition attribue l'Iliade et l'Odyssée.
- lemma: William Shakespeare
  kind: person
  definition: Poète dramatique anglais (1564-1616), auteur de Hamlet, de Macbeth et de Roméo et Juliette.
- lemma: Agatha Christie
  kind: person
  definition: Romancière britannique (1890-1976), créatrice d'Hercule Poirot et de Miss Marple.
- lemma: J. K. Rowling
  kind: person
  definition: Romancière britannique (née en 1965), autrice de Harry Potter.
- lemma: Stephen King
  kind: person
  definition: Romancier américain (né en 1947), auteur de Carrie, de Shining et de Ça.
- lemma: Dante Alighieri
  kind: person
  forms: [Dante]
  definition: Poète italien (1265-1321), auteur de La Divine Comédie.
- lemma: Socrate
  kind: person
  definition: Philosophe grec (vers 470-399 av. J.-C.), maître de Platon, condamné à boire la ciguë.
- lemma: Platon
  kind: person
  definition: Philosophe grec (vers 428-vers 348 av. J.-C.), fondateur de l'Académie, auteur du Banquet et de La République.
- lemma: Virgile
  kind: person
  definition: Poète latin (70-19 av. J.-C.), auteur des Bucoliques, des Géorgiques et de l'Énéide.
- lemma: Eschyle
  kind: person
  definition: Poète tragique grec (vers 525-456 av. J.-C.), auteur des Perses et de l'Orestie.
- lemma: Giordano Bruno
  kind: person
  definition: Philosophe italien (1548-1600), qui soutint l'infinité de l'Univers et fut brûlé à Rome.
