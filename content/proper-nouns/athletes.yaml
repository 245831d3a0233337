- lemma: Pelé
  kind: person
  definition: Footballeur brésilien (1940-2022), trois fois champion du monde.
- lemma: Diego Maradona
  kind: person
  definition: Footballeur argentin (1960-2020), champion du monde en 1986.
- lemma: Michel Platini
  kind: person
  definition: Footballeur français (né en 1955), champion d'Europe en 1984.
- lemma: Zinédine Zidane
  kind: person
  definition: Footballeur français (né en 1972), champion du monde en 1998.
- lemma: Thierry Henry
  kind: person
  definition: Footballeur français (né en 1977), champion du monde en 1998.
  isCommon: false
- lemma: Didier Deschamps
  kind: person
  definition: Footballeur et entraîneur français (né en 1968), champion du monde en 1998 et, comme sélectionneur, en 2018.
  isCommon: false
- lemma: Kylian Mbappé
  kind: person
  definition: Footballeur français (né en 1998), champion du monde en 2018.
- lemma: Lionel Messi
  kind: person
  definition: Footballeur argentin (né en 1987), champion du monde en 2022.
- lemma: Cristiano Ronaldo
  kind: person
  definition: Footballeur portugais (né en 1985), champion d'Europe en 2016.
- lemma: Usain Bolt
  kind: person
  definition: Athlète jamaïcain (né en 1986), huit fois champion olympique de sprint.
- lemma: Serena Williams
  kind: person
  definition: Joueuse de tennis américaine (née en 1981).
- lemma: Rafael Nadal
  kind: person
  definition: Joueur de tennis espagnol (né en 1986), quatorze fois vainqueur à Roland-Garros.
- lemma: Novak Djokovic
  kind: person
  definition: Joueur de tennis serbe (né en 1987).
  isCommon: false
- lemma: Michael Jordan
  kind: person
  definition: Basketteur américain (né en 1963).
- lemma: Teddy Riner
  kind: person
  definition: Judoka français (né en 1989), plusieurs fois champion olympique.
- lemma: Léon Marchand
  kind: person
  definition: Nageur français (né en 2002), quatre fois champion olympique en 2024.
  isCommon: false
- lemma: Michael Phelps
  kind: person
  definition: Nageur américain (né en 1985), vingt-trois fois champion olympique.
  isCommon: false
- lemma: Mohamed Ali
  kind: person
  forms: [Muhammad Ali, Cassius Clay]
  definition: Boxeur américain (1942-2016), champion du monde des poids lourds.
- lemma: Ayrton Senna
  kind: person
  definition: Pilote automobile brésilien (1960-1994), trois fois champion du monde de formule 1.
- lemma: Simone Biles
  kind: person
  definition: Gymnaste américaine (née en 1997).
  isCommon: false
- lemma: Maurice Richard
  kind: person
  definition: Joueur de hockey québécois (1921-2000), vedette des Canadiens de Montréal.
  isCommon: false
