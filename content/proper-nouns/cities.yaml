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
  qualifier: Québec
  definition: Ville du Canada, capitale de la province de Québec, fondée par Champlain en 1608 sur le Saint-Laurent.
  latitude: 46.8123
  longitude: -71.2145
  zoom: 11
  encyclopediaTitle: Québec (ville)
