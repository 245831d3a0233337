- lemma: Victor Hugo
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
