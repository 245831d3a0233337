- lemma: canceller
  category: v.
  senses:
    - definition: Annuler un rendez-vous, une commande ou une réservation ; emploi critiqué.
      example: Il a dû canceller son voyage à cause de la tempête.
      labels: [Québec, familier]
      synonyms: [annuler]
- lemma: jet-lag
  category: n.m.
  etymology: De l'anglais jet, « avion à réaction », et lag, « retard ».
  senses:
    - definition: Fatigue et troubles du sommeil qui suivent un vol à travers plusieurs fuseaux horaires.
      example: Rentrée de Tokyo hier, elle souffre encore du jet-lag.
- lemma: prime time
  category: n.m.
  senses:
    - definition: Tranche horaire du début de soirée, où la télévision réunit le plus de spectateurs.
      example: Le documentaire sera diffusé en prime time.
- lemma: workshop
  category: n.m.
  etymology: Mot anglais, « atelier ».
  senses:
    - definition: Séance de travail ou de formation pratique en petit groupe.
      example: Le festival propose un workshop de danse aux débutants.
      synonyms: [atelier, stage]
