- lemma: Wallonie
  kind: region
  qualifier: région
  forms: [Région wallonne]
  definition: "Région du sud de la Belgique, de langue française pour l'essentiel. Capitale : Namur."
  latitude: 50.3
  longitude: 4.9
  zoom: 7
- lemma: Flandre
  kind: region
  qualifier: région
  forms: [Flandres, Région flamande]
  definition: Région du nord de la Belgique, de langue néerlandaise, et ancien comté qui s'étendait jusqu'au nord de la France.
  latitude: 51.05
  longitude: 4.2
  zoom: 7
  encyclopediaTitle: Région flamande
- lemma: Ardenne
  kind: region
  qualifier: région
  definition: Massif boisé qui s'étend sur la Belgique, le Luxembourg et la France.
  latitude: 50.05
  longitude: 5.4
  zoom: 7
- lemma: Suisse romande
  kind: region
  qualifier: région
  forms: [Romandie]
  definition: Partie francophone de la Suisse, dans l'ouest du pays.
  latitude: 46.65
  longitude: 6.85
  zoom: 7
- lemma: Acadie
  kind: region
  qualifier: région
  definition: Ancienne colonie française de l'est du Canada, et ensemble des régions francophones des Provinces maritimes.
  latitude: 46.2
  longitude: -64.8
  zoom: 6
- lemma: Gaspésie
  kind: region
  qualifier: région
  definition: Péninsule de l'est du Québec, entre le Saint-Laurent et la baie des Chaleurs.
  latitude: 48.65
  longitude: -65.7
  zoom: 7
- lemma: Bas-Saint-Laurent
  kind: region
  qualifier: région
  definition: Région du Québec, sur la rive sud de l'estuaire, autour de Rimouski.
  latitude: 48.1
  longitude: -68.5
  zoom: 7
- lemma: Saguenay-Lac-Saint-Jean
  kind: region
  qualifier: région
  definition: Région du Québec, autour du lac Saint-Jean et de la rivière Saguenay.
  latitude: 48.9
  longitude: -71.8
  zoom: 6
  encyclopediaTitle: Saguenay–Lac-Saint-Jean
- lemma: Capitale-Nationale
  kind: region
  qualifier: région
  definition: Région du Québec, autour de la ville de Québec.
  latitude: 47.4
  longitude: -71.2
  zoom: 7
- lemma: Charlevoix
  kind: region
  qualifier: région
  definition: Région du Québec, sur la rive nord du Saint-Laurent, en aval de Québec.
  latitude: 47.6
  longitude: -70.35
  zoom: 8
- lemma: Mauricie
  kind: region
  qualifier: région
  definition: Région du Québec, dans la vallée du Saint-Maurice, au nord de Trois-Rivières.
  latitude: 47.5
  longitude: -73.4
  zoom: 6
- lemma: Estrie
  kind: region
  qualifier: région
  forms: [Cantons-de-l'Est]
  definition: Région du sud du Québec, autour de Sherbrooke.
  latitude: 45.4
  longitude: -71.8
  zoom: 7
- lemma: Outaouais
  kind: region
  qualifier: région
  definition: Région de l'ouest du Québec, autour de Gatineau.
  latitude: 46.4
  longitude: -76.3
  zoom: 6
- lemma: Abitibi-Témiscamingue
  kind: region
  qualifier: région
  forms: [Abitibi]
  definition: Région minière et forestière de l'ouest du Québec.
  latitude: 47.9
  longitude: -78
  zoom: 6
- lemma: Côte-Nord
  kind: region
  qualifier: région
  definition: Région du Québec, sur la rive nord de l'estuaire et du golfe du Saint-Laurent.
  latitude: 51
  longitude: -65
  zoom: 5
- lemma: Nord-du-Québec
  kind: region
  qualifier: région
  definition: Région la plus vaste et la plus septentrionale du Québec.
  latitude: 55.5
  longitude: -73.5
  zoom: 4
- lemma: Nunavik
  kind: region
  qualifier: région
  definition: Territoire du nord du Québec, peuplé surtout d'Inuits.
  latitude: 58.5
  longitude: -72
  zoom: 4
- lemma: Chaudière-Appalaches
  kind: region
  qualifier: région
  definition: Région du Québec, sur la rive sud du Saint-Laurent, autour de Lévis.
  latitude: 46.5
  longitude: -70.7
  zoom: 7
- lemma: Lanaudière
  kind: region
  qualifier: région
  definition: Région du Québec, au nord-est de Montréal, autour de Joliette.
  latitude: 46.5
  longitude: -73.8
  zoom: 7
- lemma: Laurentides
  kind: region
  qualifier: région
  definition: Région du Québec, au nord-ouest de Montréal, qui tient son nom d'un massif montagneux.
  latitude: 46.4
  longitude: -74.9
  zoom: 7
- lemma: Montérégie
  kind: region
  qualifier: région
  definition: Région du Québec, au sud et à l'est de Montréal.
  latitude: 45.4
  longitude: -73.3
  zoom: 7
- lemma: Centre-du-Québec
  kind: region
  qualifier: région
  definition: Région du Québec, autour de Drummondville et de Victoriaville.
  latitude: 46.05
  longitude: -72.2
  zoom: 8
- lemma: Îles-de-la-Madeleine
  kind: region
  qualifier: région
  definition: Archipel du Québec, dans le golfe du Saint-Laurent.
  latitude: 47.45
  longitude: -61.75
  zoom: 9
  encyclopediaTitle: Îles de la Madeleine
- lemma: Hainaut
  kind: region
  qualifier: province, Belgique
  definition: "Province de Belgique, en Wallonie. Chef-lieu : Mons."
  latitude: 50.45
  longitude: 3.9
  zoom: 8
  encyclopediaTitle: Province de Hainaut
- lemma: Brabant wallon
  kind: region
  qualifier: province, Belgique
  definition: "Province de Belgique, en Wallonie. Chef-lieu : Wavre."
  latitude: 50.67
  longitude: 4.55
  zoom: 9
  encyclopediaTitle: Province du Brabant wallon
- lemma: province de Liège
  kind: region
  qualifier: province, Belgique
  definition: "Province de Belgique, en Wallonie. Chef-lieu : Liège."
  latitude: 50.47
  longitude: 5.7
  zoom: 8
  encyclopediaTitle: Province de Liège
- lemma: province de Namur
  kind: region
  qualifier: province, Belgique
  definition: "Province de Belgique, en Wallonie. Chef-lieu : Namur."
  latitude: 50.25
  longitude: 4.85
  zoom: 8
  encyclopediaTitle: Province de Namur
- lemma: province de Luxembourg
  kind: region
  qualifier: province, Belgique
  definition: "Province de Belgique, en Wallonie. Chef-lieu : Arlon."
  latitude: 49.97
  longitude: 5.5
  zoom: 8
  encyclopediaTitle: Province de Luxembourg
- lemma: province d'Anvers
  kind: region
  qualifier: province, Belgique
  definition: "Province de Belgique, en Flandre. Chef-lieu : Anvers."
  latitude: 51.25
  longitude: 4.7
  zoom: 8
  encyclopediaTitle: Province d'Anvers
- lemma: Brabant flamand
  kind: region
  qualifier: province, Belgique
  definition: "Province de Belgique, en Flandre. Chef-lieu : Louvain."
  latitude: 50.87
  longitude: 4.55
  zoom: 8
  encyclopediaTitle: Province du Brabant flamand
- lemma: Flandre-Occidentale
  kind: region
  qualifier: province, Belgique
  definition: "Province de Belgique, en Flandre. Chef-lieu : Bruges."
  latitude: 51.03
  longitude: 3.05
  zoom: 8
  encyclopediaTitle: Province de Flandre-Occidentale
- lemma: Flandre-Orientale
  kind: region
  qualifier: province, Belgique
  definition: "Province de Belgique, en Flandre. Chef-lieu : Gand."
  latitude: 51.03
  longitude: 3.82
  zoom: 8
  encyclopediaTitle: Province de Flandre-Orientale
- lemma: Limbourg
  kind: region
  qualifier: province, Belgique
  definition: "Province de Belgique, en Flandre. Chef-lieu : Hasselt."
  latitude: 51
  longitude: 5.43
  zoom: 8
  encyclopediaTitle: Province de Limbourg (Belgique)
- lemma: Vaud
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Lausanne."
  latitude: 46.57
  longitude: 6.65
  zoom: 8
  encyclopediaTitle: Canton de Vaud
- lemma: Valais
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Sion."
  latitude: 46.22
  longitude: 7.6
  zoom: 8
  encyclopediaTitle: Canton du Valais
- lemma: Genève
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Genève."
  latitude: 46.22
  longitude: 6.13
  zoom: 10
  encyclopediaTitle: Canton de Genève
- lemma: Neuchâtel
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Neuchâtel."
  latitude: 47
  longitude: 6.77
  zoom: 9
  encyclopediaTitle: Canton de Neuchâtel
- lemma: Fribourg
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Fribourg."
  latitude: 46.72
  longitude: 7.07
  zoom: 9
  encyclopediaTitle: Canton de Fribourg
- lemma: Jura
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Delémont."
  latitude: 47.35
  longitude: 7.17
  zoom: 9
  encyclopediaTitle: Canton du Jura
- lemma: Berne
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Berne."
  latitude: 46.83
  longitude: 7.63
  zoom: 8
  encyclopediaTitle: Canton de Berne
- lemma: Zurich
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Zurich."
  latitude: 47.42
  longitude: 8.66
  zoom: 9
  encyclopediaTitle: Canton de Zurich
- lemma: Lucerne
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Lucerne."
  latitude: 47.06
  longitude: 8.15
  zoom: 9
  encyclopediaTitle: Canton de Lucerne
- lemma: Uri
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Altdorf."
  latitude: 46.77
  longitude: 8.63
  zoom: 9
  encyclopediaTitle: Canton d'Uri
- lemma: Schwytz
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Schwytz."
  latitude: 47.06
  longitude: 8.73
  zoom: 9
  encyclopediaTitle: Canton de Schwytz
- lemma: Obwald
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Sarnen."
  latitude: 46.85
  longitude: 8.24
  zoom: 10
  encyclopediaTitle: Canton d'Obwald
- lemma: Nidwald
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Stans."
  latitude: 46.92
  longitude: 8.4
  zoom: 10
  encyclopediaTitle: Canton de Nidwald
- lemma: Glaris
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Glaris."
  latitude: 46.98
  longitude: 9.06
  zoom: 9
  encyclopediaTitle: Canton de Glaris
- lemma: Zoug
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Zoug."
  latitude: 47.16
  longitude: 8.54
  zoom: 10
  encyclopediaTitle: Canton de Zoug
- lemma: Soleure
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Soleure."
  latitude: 47.3
  longitude: 7.66
  zoom: 9
  encyclopediaTitle: Canton de Soleure
- lemma: Bâle-Ville
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Bâle."
  latitude: 47.56
  longitude: 7.62
  zoom: 11
  encyclopediaTitle: Canton de Bâle-Ville
- lemma: Bâle-Campagne
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Liestal."
  latitude: 47.45
  longitude: 7.68
  zoom: 9
  encyclopediaTitle: Canton de Bâle-Campagne
- lemma: Schaffhouse
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Schaffhouse."
  latitude: 47.71
  longitude: 8.6
  zoom: 10
  encyclopediaTitle: Canton de Schaffhouse
- lemma: Appenzell Rhodes-Extérieures
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Herisau."
  latitude: 47.37
  longitude: 9.38
  zoom: 10
  encyclopediaTitle: Canton d'Appenzell Rhodes-Extérieures
- lemma: Appenzell Rhodes-Intérieures
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Appenzell."
  latitude: 47.32
  longitude: 9.42
  zoom: 10
  encyclopediaTitle: Canton d'Appenzell Rhodes-Intérieures
- lemma: Saint-Gall
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Saint-Gall."
  latitude: 47.22
  longitude: 9.25
  zoom: 9
  encyclopediaTitle: Canton de Saint-Gall
- lemma: Grisons
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Coire."
  latitude: 46.65
  longitude: 9.6
  zoom: 8
  encyclopediaTitle: Canton des Grisons
- lemma: Argovie
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Aarau."
  latitude: 47.4
  longitude: 8.13
  zoom: 9
  encyclopediaTitle: Canton d'Argovie
- lemma: Thurgovie
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Frauenfeld."
  latitude: 47.56
  longitude: 9.08
  zoom: 9
  encyclopediaTitle: Canton de Thurgovie
- lemma: Tessin
  kind: region
  qualifier: canton
  isCommon: false
  definition: "Canton de Suisse. Chef-lieu : Bellinzone."
  latitude: 46.27
  longitude: 8.8
  zoom: 8
  encyclopediaTitle: Canton du Tessin
