- lemma: Alsace
  kind: region
  qualifier: région historique
  definition: Région historique de l'est de la France, entre les Vosges et le Rhin.
  latitude: 48.3
  longitude: 7.45
  zoom: 7
- lemma: Lorraine
  kind: region
  qualifier: région historique
  definition: Région historique du nord-est de la France, autour de Nancy et de Metz.
  latitude: 48.8
  longitude: 6.2
  zoom: 7
- lemma: Champagne
  kind: region
  qualifier: région historique
  definition: Région historique du nord-est de la France, autour de Reims et de Troyes.
  latitude: 48.8
  longitude: 4.4
  zoom: 7
  encyclopediaTitle: Champagne (province)
- lemma: Bourgogne
  kind: region
  qualifier: région historique
  definition: Région historique du centre-est de la France, ancien duché dont la capitale était Dijon.
  latitude: 47.2
  longitude: 4.3
  zoom: 7
  encyclopediaTitle: Bourgogne (ancienne région administrative)
- lemma: Franche-Comté
  kind: region
  qualifier: région historique
  definition: Région historique de l'est de la France, autour de Besançon.
  latitude: 47.1
  longitude: 6.1
  zoom: 7
- lemma: Picardie
  kind: region
  qualifier: région historique
  definition: Région historique du nord de la France, autour d'Amiens.
  latitude: 49.7
  longitude: 2.7
  zoom: 7
- lemma: Artois
  kind: region
  qualifier: région historique
  definition: Ancienne province du nord de la France, autour d'Arras.
  latitude: 50.45
  longitude: 2.5
  zoom: 8
- lemma: Auvergne
  kind: region
  qualifier: région historique
  definition: Région historique du centre de la France, dans le Massif central.
  latitude: 45.6
  longitude: 3.1
  zoom: 7
- lemma: Limousin
  kind: region
  qualifier: région historique
  definition: Région historique du centre de la France, autour de Limoges.
  latitude: 45.7
  longitude: 1.7
  zoom: 7
  encyclopediaTitle: Limousin (province)
- lemma: Aquitaine
  kind: region
  qualifier: région historique
  definition: Région historique du sud-ouest de la France, autour de Bordeaux.
  latitude: 44.4
  longitude: -0.3
  zoom: 6
- lemma: Gascogne
  kind: region
  qualifier: région historique
  definition: Région historique du sud-ouest de la France, entre la Garonne et les Pyrénées.
  latitude: 43.7
  longitude: 0
  zoom: 7
- lemma: Béarn
  kind: region
  qualifier: région historique
  definition: Ancienne province du sud-ouest de la France, autour de Pau.
  latitude: 43.25
  longitude: -0.5
  zoom: 8
- lemma: Pays basque
  kind: region
  qualifier: région historique
  definition: Région de langue basque, de part et d'autre des Pyrénées occidentales, en Espagne et en France.
  latitude: 43
  longitude: -2
  zoom: 7
- lemma: Périgord
  kind: region
  qualifier: région historique
  definition: Région historique du sud-ouest de la France, autour de Périgueux.
  latitude: 45.1
  longitude: 0.75
  zoom: 8
- lemma: Quercy
  kind: region
  qualifier: région historique
  definition: Ancienne province du sud-ouest de la France, autour de Cahors.
  latitude: 44.5
  longitude: 1.5
  zoom: 8
- lemma: Languedoc
  kind: region
  qualifier: région historique
  definition: Ancienne province du sud de la France, entre la Garonne et le Rhône.
  latitude: 43.7
  longitude: 3
  zoom: 6
- lemma: Roussillon
  kind: region
  qualifier: région historique
  definition: Ancienne province du sud de la France, autour de Perpignan.
  latitude: 42.6
  longitude: 2.7
  zoom: 8
  encyclopediaTitle: Roussillon (province)
- lemma: Provence
  kind: region
  qualifier: région historique
  definition: Région historique du sud-est de la France, entre le Rhône, les Alpes et la Méditerranée.
  latitude: 43.7
  longitude: 5.8
  zoom: 7
- lemma: Dauphiné
  kind: region
  qualifier: région historique
  definition: Ancienne province du sud-est de la France, autour de Grenoble.
  latitude: 44.95
  longitude: 5.7
  zoom: 7
- lemma: Poitou
  kind: region
  qualifier: région historique
  definition: Ancienne province de l'ouest de la France, autour de Poitiers.
  latitude: 46.55
  longitude: -0.4
  zoom: 7
- lemma: Saintonge
  kind: region
  qualifier: région historique
  definition: Ancienne province de l'ouest de la France, autour de Saintes.
  latitude: 45.7
  longitude: -0.65
  zoom: 8
- lemma: Anjou
  kind: region
  qualifier: région historique
  definition: Ancienne province de l'ouest de la France, autour d'Angers.
  latitude: 47.4
  longitude: -0.5
  zoom: 8
- lemma: Touraine
  kind: region
  qualifier: région historique
  definition: Ancienne province du val de Loire, autour de Tours.
  latitude: 47.25
  longitude: 0.7
  zoom: 8
- lemma: Berry
  kind: region
  qualifier: région historique
  definition: Ancienne province du centre de la France, autour de Bourges.
  latitude: 46.9
  longitude: 2.1
  zoom: 7
- lemma: Beauce
  kind: region
  qualifier: région
  definition: Plaine céréalière du Bassin parisien, entre Chartres et Orléans.
  latitude: 48.25
  longitude: 1.75
  zoom: 8
  encyclopediaTitle: Beauce (France)
- lemma: Brie
  kind: region
  qualifier: région
  definition: Région du Bassin parisien, entre la Seine et la Marne.
  latitude: 48.7
  longitude: 3.1
  zoom: 8
  encyclopediaTitle: Brie (région)
- lemma: Sologne
  kind: region
  qualifier: région
  definition: Région de forêts et d'étangs, au sud d'Orléans.
  latitude: 47.5
  longitude: 1.9
  zoom: 8
- lemma: Camargue
  kind: region
  qualifier: région
  definition: Région marécageuse du sud de la France, dans le delta du Rhône.
  latitude: 43.53
  longitude: 4.55
  zoom: 9
- lemma: Côte d'Azur
  kind: region
  qualifier: région
  definition: Littoral méditerranéen du sud-est de la France, jusqu'à Menton.
  latitude: 43.5
  longitude: 6.9
  zoom: 8
- lemma: Beaujolais
  kind: region
  qualifier: région
  definition: Région viticole de France, au nord de Lyon.
  latitude: 46.1
  longitude: 4.6
  zoom: 9
