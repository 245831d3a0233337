- lemma: envelopper_skip
  category: v.
  senses:
