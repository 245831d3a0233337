- lemma: Grande-Bretagne
  kind: region
  qualifier: île
  definition: Île d'Europe qui comprend l'Angleterre, l'Écosse et le pays de Galles.
  latitude: 54.3
  longitude: -2.5
  zoom: 5
- lemma: Sicile
  kind: region
  qualifier: île
  definition: Île et région d'Italie, la plus grande de la Méditerranée.
  latitude: 37.55
  longitude: 14.1
  zoom: 7
- lemma: Sardaigne
  kind: region
  qualifier: île
  definition: Île et région d'Italie, au sud de la Corse.
  latitude: 40.05
  longitude: 9.05
  zoom: 7
- lemma: Crète
  kind: region
  qualifier: île
  definition: La plus grande île de Grèce, berceau de la civilisation minoenne.
  latitude: 35.2
  longitude: 24.9
  zoom: 7
- lemma: Baléares
  kind: region
  qualifier: île
  definition: Archipel espagnol de la Méditerranée.
  latitude: 39.4
  longitude: 2.8
  zoom: 7
  encyclopediaTitle: Îles Baléares
- lemma: Canaries
  kind: region
  qualifier: île
  definition: Archipel espagnol de l'Atlantique, au large du Maroc.
  latitude: 28.4
  longitude: -15.8
  zoom: 6
  encyclopediaTitle: Îles Canaries
- lemma: Antilles
  kind: region
  qualifier: île
  definition: Archipel qui sépare l'Atlantique de la mer des Caraïbes.
  latitude: 17
  longitude: -70
  zoom: 4
- lemma: Tahiti
  kind: region
  qualifier: île
  definition: Principale île de la Polynésie française.
  latitude: -17.68
  longitude: -149.38
  zoom: 9
- lemma: Terre-Neuve
  kind: region
  qualifier: île
  definition: Île de l'est du Canada, à l'entrée du golfe du Saint-Laurent.
  latitude: 48.9
  longitude: -56
  zoom: 6
- lemma: Méditerranée
  kind: region
  qualifier: mer
  forms: [mer Méditerranée]
  definition: Mer presque fermée, entre l'Europe, l'Afrique et l'Asie.
  latitude: 38
  longitude: 15
  zoom: 3
  encyclopediaTitle: Mer Méditerranée
- lemma: mer Morte
  kind: region
  qualifier: mer
  definition: Mer fermée très salée du Proche-Orient, à plus de 400 mètres sous le niveau des océans.
  latitude: 31.5
  longitude: 35.48
  zoom: 9
  encyclopediaTitle: Mer Morte
- lemma: mer de Béring
  kind: region
  qualifier: mer
  definition: Mer du Pacifique Nord, entre la Sibérie et l'Alaska.
  latitude: 58
  longitude: -178
  zoom: 4
  encyclopediaTitle: Mer de Béring
- lemma: Atlantique
  kind: region
  qualifier: océan
  forms: [océan Atlantique]
  definition: Océan qui sépare l'Europe et l'Afrique de l'Amérique.
  latitude: 10
  longitude: -35
  zoom: 2
  encyclopediaTitle: Océan Atlantique
- lemma: Pacifique
  kind: region
  qualifier: océan
  forms: [océan Pacifique]
  definition: Océan le plus vaste du globe, entre l'Amérique, l'Asie et l'Australie.
  latitude: 0
  longitude: -160
  zoom: 1
  encyclopediaTitle: Océan Pacifique
- lemma: océan Indien
  kind: region
  qualifier: océan
  definition: Océan situé entre l'Afrique, l'Asie et l'Australie.
  latitude: -18
  longitude: 75
  zoom: 2
  encyclopediaTitle: Océan Indien
- lemma: océan Arctique
  kind: region
  qualifier: océan
  definition: Océan en grande partie couvert de banquise, autour du pôle Nord.
  latitude: 80
  longitude: 0
  zoom: 1
  encyclopediaTitle: Océan Arctique
- lemma: océan Austral
  kind: region
  qualifier: océan
  definition: Océan qui entoure l'Antarctique.
  latitude: -62
  longitude: 60
  zoom: 1
  encyclopediaTitle: Océan Austral
- lemma: Seine
  kind: region
  qualifier: cours d'eau
  definition: Fleuve de France, qui traverse Paris et Rouen et se jette dans la Manche.
  latitude: 48.7
  longitude: 2.4
  zoom: 6
- lemma: Loire
  kind: region
  qualifier: cours d'eau
  definition: Fleuve le plus long de France, qui traverse Orléans, Tours et Nantes et se jette dans l'Atlantique.
  latitude: 46.8
  longitude: 1.2
  zoom: 6
- lemma: Rhône
  kind: region
  qualifier: cours d'eau
  definition: Fleuve de Suisse et de France, qui traverse le Léman et Lyon et se jette dans la Méditerranée.
  latitude: 45.2
  longitude: 5.8
  zoom: 6
- lemma: Garonne
  kind: region
  qualifier: cours d'eau
  definition: Fleuve né dans les Pyrénées espagnoles, qui traverse Toulouse et Bordeaux.
  latitude: 44
  longitude: 0.5
  zoom: 7
- lemma: Saône
  kind: region
  qualifier: cours d'eau
  definition: Rivière de l'est de la France, qui rejoint le Rhône à Lyon.
  latitude: 46.9
  longitude: 5.2
  zoom: 7
- lemma: Rhin
  kind: region
  qualifier: cours d'eau
  definition: Fleuve d'Europe occidentale, né dans les Alpes suisses, qui se jette dans la mer du Nord.
  latitude: 49.3
  longitude: 7.3
  zoom: 6
- lemma: Meuse
  kind: region
  qualifier: cours d'eau
  definition: Fleuve de France, de Belgique et des Pays-Bas, qui traverse Namur et Liège.
  latitude: 50
  longitude: 5.2
  zoom: 6
  encyclopediaTitle: Meuse (fleuve)
- lemma: Escaut
  kind: region
  qualifier: cours d'eau
  definition: Fleuve de France, de Belgique et des Pays-Bas, qui traverse Gand et Anvers.
  latitude: 50.7
  longitude: 3.7
  zoom: 7
- lemma: Danube
  kind: region
  qualifier: cours d'eau
  definition: Fleuve d'Europe, qui traverse Vienne, Budapest et Belgrade et se jette dans la mer Noire.
  latitude: 46.5
  longitude: 19
  zoom: 4
- lemma: Tamise
  kind: region
  qualifier: cours d'eau
  definition: Fleuve d'Angleterre, qui traverse Londres.
  latitude: 51.55
  longitude: -0.7
  zoom: 7
- lemma: Volga
  kind: region
  qualifier: cours d'eau
  definition: Fleuve de Russie, le plus long d'Europe, qui se jette dans la mer Caspienne.
  latitude: 53
  longitude: 44
  zoom: 4
- lemma: Nil
  kind: region
  qualifier: cours d'eau
  definition: Fleuve d'Afrique, qui traverse le Soudan et l'Égypte et se jette dans la Méditerranée.
  latitude: 17
  longitude: 32
  zoom: 4
- lemma: Gange
  kind: region
  qualifier: cours d'eau
  definition: Fleuve du nord de l'Inde, sacré pour les hindous.
  latitude: 25.8
  longitude: 84
  zoom: 5
- lemma: Euphrate
  kind: region
  qualifier: cours d'eau
  definition: Fleuve du Proche-Orient, qui traverse la Turquie, la Syrie et l'Irak.
  latitude: 35
  longitude: 42
  zoom: 5
- lemma: Amazone
  kind: region
  qualifier: cours d'eau
  definition: Fleuve d'Amérique du Sud, le premier du monde par son débit.
  latitude: -3
  longitude: -61
  zoom: 4
  encyclopediaTitle: Amazone (fleuve)
- lemma: Saint-Laurent
  kind: region
  qualifier: cours d'eau
  definition: Fleuve d'Amérique du Nord, qui sort du lac Ontario et baigne Montréal et Québec.
  latitude: 47
  longitude: -71
  zoom: 5
  encyclopediaTitle: Fleuve Saint-Laurent
- lemma: Léman
  kind: region
  qualifier: lac
  forms: [lac Léman]
  definition: Lac situé entre la Suisse et la France, que traverse le Rhône.
  latitude: 46.42
  longitude: 6.53
  zoom: 9
- lemma: lac Saint-Jean
  kind: region
  qualifier: lac
  definition: Lac du Québec, d'où sort le Saguenay.
  latitude: 48.58
  longitude: -72.05
  zoom: 9
  encyclopediaTitle: Lac Saint-Jean
- lemma: Baïkal
  kind: region
  qualifier: lac
  forms: [lac Baïkal]
  definition: Lac de Sibérie, le plus profond du monde.
  latitude: 53.5
  longitude: 108
  zoom: 6
  encyclopediaTitle: Lac Baïkal
- lemma: Alpes
  kind: region
  qualifier: montagne
  definition: Chaîne de montagnes d'Europe, de la Méditerranée à l'Autriche, qui culmine au mont Blanc.
  latitude: 46
  longitude: 10.5
  zoom: 5
- lemma: Pyrénées
  kind: region
  qualifier: montagne
  definition: Chaîne de montagnes qui sépare la France de l'Espagne.
  latitude: 42.7
  longitude: 0.7
  zoom: 6
- lemma: Massif central
  kind: region
  qualifier: montagne
  definition: Massif montagneux du centre et du sud de la France, en partie volcanique.
  latitude: 45.1
  longitude: 3
  zoom: 6
- lemma: Cévennes
  kind: region
  qualifier: montagne
  definition: Massif montagneux de la bordure sud-est du Massif central.
  latitude: 44.25
  longitude: 3.7
  zoom: 8
- lemma: Jura
  kind: region
  qualifier: montagne
  definition: Massif montagneux de France et de Suisse, au nord-ouest des Alpes.
  latitude: 46.7
  longitude: 6.3
  zoom: 7
  encyclopediaTitle: Massif du Jura
- lemma: Vosges
  kind: region
  qualifier: montagne
  definition: Massif montagneux de l'est de la France, entre la Lorraine et l'Alsace.
  latitude: 48.2
  longitude: 7.05
  zoom: 8
  encyclopediaTitle: Massif des Vosges
- lemma: mont Blanc
  kind: region
  qualifier: montagne
  definition: Sommet le plus élevé des Alpes, à la frontière de la France et de l'Italie.
  latitude: 45.833
  longitude: 6.865
  zoom: 11
  encyclopediaTitle: Mont Blanc
- lemma: Cervin
  kind: region
  qualifier: montagne
  definition: Sommet des Alpes, à la frontière de la Suisse et de l'Italie.
  latitude: 45.976
  longitude: 7.659
  zoom: 11
- lemma: Vésuve
  kind: region
  qualifier: montagne
  definition: Volcan d'Italie, près de Naples.
  latitude: 40.821
  longitude: 14.426
  zoom: 11
- lemma: Etna
  kind: region
  qualifier: montagne
  definition: Volcan actif de l'est de la Sicile.
  latitude: 37.751
  longitude: 14.994
  zoom: 10
- lemma: Caucase
  kind: region
  qualifier: montagne
  definition: Chaîne de montagnes située entre la mer Noire et la mer Caspienne.
  latitude: 42.7
  longitude: 44
  zoom: 5
- lemma: Oural
  kind: region
  qualifier: montagne
  definition: Chaîne de montagnes de Russie, limite traditionnelle entre l'Europe et l'Asie.
  latitude: 59
  longitude: 59.5
  zoom: 4
- lemma: Himalaya
  kind: region
  qualifier: montagne
  definition: Chaîne de montagnes d'Asie, la plus haute du monde.
  latitude: 29
  longitude: 84
  zoom: 4
- lemma: Everest
  kind: region
  qualifier: montagne
  definition: Sommet le plus élevé du monde, dans l'Himalaya, entre le Népal et la Chine.
  latitude: 27.988
  longitude: 86.925
  zoom: 10
- lemma: Kilimandjaro
  kind: region
  qualifier: montagne
  definition: Volcan de Tanzanie, point culminant de l'Afrique.
  latitude: -3.076
  longitude: 37.353
  zoom: 9
- lemma: Andes
  kind: region
  qualifier: montagne
  forms: [cordillère des Andes]
  definition: Chaîne de montagnes qui borde l'ouest de l'Amérique du Sud.
  latitude: -20
  longitude: -69
  zoom: 3
  encyclopediaTitle: Cordillère des Andes
- lemma: Rocheuses
  kind: region
  qualifier: montagne
  forms: [montagnes Rocheuses]
  definition: Chaîne de montagnes de l'ouest de l'Amérique du Nord.
  latitude: 46
  longitude: -113
  zoom: 4
  encyclopediaTitle: Montagnes Rocheuses
