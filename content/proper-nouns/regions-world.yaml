- lemma: Europe
  kind: region
  qualifier: continent
  definition: Continent situé à l'ouest de l'Asie, de l'Atlantique à l'Oural.
  latitude: 52
  longitude: 14
  zoom: 3
- lemma: Afrique
  kind: region
  qualifier: continent
  definition: Continent situé au sud de la Méditerranée, entre l'Atlantique et l'océan Indien.
  latitude: 2
  longitude: 18
  zoom: 2
- lemma: Asie
  kind: region
  qualifier: continent
  definition: Le plus vaste et le plus peuplé des continents, de l'Oural au Pacifique.
  latitude: 35
  longitude: 90
  zoom: 2
- lemma: Amérique
  kind: region
  qualifier: continent
  definition: Continent situé entre l'Atlantique et le Pacifique.
  latitude: 12
  longitude: -85
  zoom: 1
- lemma: Amérique du Nord
  kind: region
  qualifier: continent
  definition: Partie septentrionale de l'Amérique, qui comprend le Canada, les États-Unis et le Mexique.
  latitude: 45
  longitude: -100
  zoom: 2
- lemma: Amérique du Sud
  kind: region
  qualifier: continent
  definition: Partie méridionale de l'Amérique, au sud de l'isthme de Panama.
  latitude: -20
  longitude: -60
  zoom: 3
- lemma: Océanie
  kind: region
  qualifier: continent
  definition: Partie du monde qui réunit l'Australie et les îles du Pacifique.
  latitude: -20
  longitude: 155
  zoom: 2
- lemma: Antarctique
  kind: region
  qualifier: continent
  definition: Continent couvert de glace qui entoure le pôle Sud.
  latitude: -75
  longitude: 20
  zoom: 1
- lemma: Angleterre
  kind: region
  qualifier: région
  definition: "Nation du Royaume-Uni, dans le sud de la Grande-Bretagne. Capitale : Londres."
  latitude: 52.7
  longitude: -1.5
  zoom: 5
- lemma: Écosse
  kind: region
  qualifier: région
  definition: "Nation du Royaume-Uni, dans le nord de la Grande-Bretagne. Capitale : Édimbourg."
  latitude: 56.8
  longitude: -4.2
  zoom: 6
- lemma: pays de Galles
  kind: region
  qualifier: région
  forms: [Galles]
  definition: "Nation du Royaume-Uni, dans l'ouest de la Grande-Bretagne. Capitale : Cardiff."
  latitude: 52.4
  longitude: -3.9
  zoom: 7
  encyclopediaTitle: Pays de Galles
- lemma: Irlande du Nord
  kind: region
  qualifier: région
  definition: "Nation du Royaume-Uni, dans le nord-est de l'Irlande. Capitale : Belfast."
  latitude: 54.6
  longitude: -6.7
  zoom: 7
- lemma: Catalogne
  kind: region
  qualifier: région
  definition: "Communauté autonome du nord-est de l'Espagne. Capitale : Barcelone."
  latitude: 41.8
  longitude: 1.6
  zoom: 7
- lemma: Andalousie
  kind: region
  qualifier: région
  definition: "Communauté autonome du sud de l'Espagne. Capitale : Séville."
  latitude: 37.4
  longitude: -4.6
  zoom: 6
- lemma: Castille
  kind: region
  qualifier: région
  definition: Région historique du centre de l'Espagne.
  latitude: 40.7
  longitude: -4
  zoom: 6
- lemma: Bavière
  kind: region
  qualifier: région
  definition: "Land du sud-est de l'Allemagne. Capitale : Munich."
  latitude: 48.9
  longitude: 11.4
  zoom: 6
- lemma: Toscane
  kind: region
  qualifier: région
  definition: "Région du centre de l'Italie. Capitale : Florence."
  latitude: 43.4
  longitude: 11.1
  zoom: 7
- lemma: Lombardie
  kind: region
  qualifier: région
  definition: "Région du nord de l'Italie. Capitale : Milan."
  latitude: 45.6
  longitude: 9.8
  zoom: 7
- lemma: Piémont
  kind: region
  qualifier: région
  definition: "Région du nord-ouest de l'Italie. Capitale : Turin."
  latitude: 45.1
  longitude: 7.9
  zoom: 7
- lemma: Vallée d'Aoste
  kind: region
  qualifier: région
  forms: [Val d'Aoste]
  definition: Région autonome du nord-ouest de l'Italie, où le français est langue officielle.
  latitude: 45.73
  longitude: 7.38
  zoom: 8
- lemma: Scandinavie
  kind: region
  qualifier: région
  definition: Région du nord de l'Europe, qui comprend la Norvège, la Suède et le Danemark.
  latitude: 62
  longitude: 14
  zoom: 4
- lemma: Balkans
  kind: region
  qualifier: région
  definition: Péninsule du sud-est de l'Europe.
  latitude: 42.5
  longitude: 21.5
  zoom: 5
- lemma: Sibérie
  kind: region
  qualifier: région
  definition: Vaste région de la Russie d'Asie, de l'Oural au Pacifique.
  latitude: 62
  longitude: 100
  zoom: 2
- lemma: Maghreb
  kind: region
  qualifier: région
  definition: Région du nord-ouest de l'Afrique, qui comprend le Maroc, l'Algérie et la Tunisie.
  latitude: 32
  longitude: 1
  zoom: 4
- lemma: Kabylie
  kind: region
  qualifier: région
  definition: Région montagneuse et berbérophone du nord de l'Algérie.
  latitude: 36.6
  longitude: 4.5
  zoom: 7
- lemma: Sahara
  kind: region
  qualifier: région
  definition: Le plus vaste désert chaud du monde, dans le nord de l'Afrique.
  latitude: 23
  longitude: 10
  zoom: 3
- lemma: Sahel
  kind: region
  qualifier: région
  definition: Région semi-aride d'Afrique, en bordure sud du Sahara.
  latitude: 15
  longitude: 8
  zoom: 3
- lemma: Mésopotamie
  kind: region
  qualifier: région
  definition: Région historique du Proche-Orient, entre le Tigre et l'Euphrate.
  latitude: 33.7
  longitude: 43.8
  zoom: 5
- lemma: Amazonie
  kind: region
  qualifier: région
  definition: Région d'Amérique du Sud couverte de forêt équatoriale, dans le bassin de l'Amazone.
  latitude: -4
  longitude: -62
  zoom: 4
- lemma: Patagonie
  kind: region
  qualifier: région
  definition: Région du sud de l'Argentine et du Chili.
  latitude: -46
  longitude: -70
  zoom: 4
