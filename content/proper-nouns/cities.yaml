- lemma: Paris
  kind: city
  qualifier: France
  definition: Capitale de la France et chef-lieu de la région Île-de-France, sur la Seine.
  latitude: 48.8534
  longitude: 2.3488
  zoom: 11
- lemma: Bruxelles
  kind: city
  qualifier: Belgique
  definition: Capitale de la Belgique, siège des principales institutions de l'Union européenne.
  latitude: 50.8505
  longitude: 4.3488
  zoom: 11
- lemma: Genève
  kind: city
  qualifier: Suisse
  definition: Ville de Suisse, chef-lieu du canton de Genève, à l'extrémité sud-ouest du lac Léman.
  latitude: 46.2022
  longitude: 6.1457
  zoom: 12
- lemma: Montréal
  kind: city
  qualifier: Québec
  definition: Ville du Canada, la plus peuplée du Québec, sur une île du Saint-Laurent.
  latitude: 45.5088
  longitude: -73.5878
  zoom: 10
- lemma: Québec
  kind: city
  qualifier: ville
  definition: Ville du Canada, capitale de la province de Québec, fondée par Champlain en 1608 sur le Saint-Laurent.
  latitude: 46.8123
  longitude: -71.2145
  zoom: 11
  encyclopediaTitle: Québec (ville)
- lemma: Jérusalem
  kind: city
  qualifier: Israël
  definition: Ville du Proche-Orient, sainte pour le judaïsme, le christianisme et l'islam, que revendiquent comme capitale Israël et la Palestine.
  latitude: 31.778
  longitude: 35.235
  zoom: 12
- lemma: Delhi
  kind: city
  qualifier: Inde
  definition: Ville du nord de l'Inde, sur la Yamuna, dont l'agglomération comprend la capitale, New Delhi.
  latitude: 28.66
  longitude: 77.23
  zoom: 10
- lemma: Waterloo
  kind: city
  qualifier: Belgique
  definition: Commune de Belgique, au sud de Bruxelles, près de laquelle Napoléon fut vaincu le 18 juin 1815.
  latitude: 50.715
  longitude: 4.399
  zoom: 13
  encyclopediaTitle: Waterloo (Belgique)
- lemma: Giverny
  kind: city
  qualifier: Eure
  definition: Commune de France, dans le département de l'Eure (Normandie), où vécut Claude Monet.
  latitude: 49.076
  longitude: 1.53
  zoom: 14
- lemma: Chambord
  kind: city
  qualifier: Loir-et-Cher
  definition: Commune de France, dans le département de Loir-et-Cher, célèbre pour le château de François Iᵉʳ.
  latitude: 47.616
  longitude: 1.517
  zoom: 13
- lemma: Rocamadour
  kind: city
  qualifier: Lot
  definition: Commune de France, dans le département du Lot (Occitanie), lieu de pèlerinage bâti à flanc de falaise.
  latitude: 44.799
  longitude: 1.618
  zoom: 14
- lemma: Vézelay
  kind: city
  qualifier: Yonne
  definition: Commune de France, dans le département de l'Yonne, célèbre pour sa basilique romane.
  latitude: 47.466
  longitude: 3.747
  zoom: 14
- lemma: Le Mont-Saint-Michel
  kind: city
  qualifier: Manche
  forms: [Mont-Saint-Michel]
  definition: Commune de France, dans le département de la Manche, sur un îlot rocheux que domine une abbaye.
  latitude: 48.636
  longitude: -1.511
  zoom: 14
- lemma: Tadoussac
  kind: city
  qualifier: Québec
  definition: Village du Canada, au Québec, au confluent du Saguenay et du Saint-Laurent.
  latitude: 48.146
  longitude: -69.717
  zoom: 12
- lemma: Percé
  kind: city
  qualifier: Québec
  definition: Ville du Canada, au Québec, à la pointe de la Gaspésie, célèbre pour son rocher.
  latitude: 48.524
  longitude: -64.213
  zoom: 12
- lemma: Carthage
  kind: city
  qualifier: Tunisie
  definition: Ville antique d'Afrique du Nord, près de Tunis, rivale de Rome, qui la détruisit en 146 av. J.-C.
  latitude: 36.853
  longitude: 10.323
  zoom: 13
- lemma: Babylone
  kind: city
  qualifier: Irak
  definition: Ville antique de Mésopotamie, sur l'Euphrate.
  latitude: 32.542
  longitude: 44.421
  zoom: 12
- lemma: Troie
  kind: city
  qualifier: Turquie
  definition: Ville antique d'Asie Mineure, dont l'Iliade raconte le siège par les Grecs.
  latitude: 39.957
  longitude: 26.239
  zoom: 12
- lemma: Sparte
  kind: city
  qualifier: Grèce
  definition: Ville de Grèce, dans le Péloponnèse, rivale d'Athènes dans l'Antiquité.
  latitude: 37.074
  longitude: 22.43
  zoom: 12
- lemma: Delphes
  kind: city
  qualifier: Grèce
  definition: Ville de la Grèce antique, siège de l'oracle d'Apollon.
  latitude: 38.482
  longitude: 22.501
  zoom: 13
- lemma: Pompéi
  kind: city
  qualifier: Italie
  definition: Ville antique d'Italie, ensevelie par l'éruption du Vésuve en 79.
  latitude: 40.75
  longitude: 14.487
  zoom: 13
- lemma: Bethléem
  kind: city
  qualifier: Palestine
  definition: Ville de Cisjordanie, lieu de naissance de Jésus selon les Évangiles.
  latitude: 31.705
  longitude: 35.202
  zoom: 13
