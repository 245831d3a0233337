mer Noire: Mer intérieure située entre l'Europe orientale, le Caucase et l'Anatolie
mer Rouge: Mer située entre l'Afrique et la péninsule Arabique
mer Caspienne: Mer fermée située entre le Caucase et l'Asie centrale
mer Baltique: Mer du nord de l'Europe, entre la Scandinavie, la Pologne et les pays baltes
mer du Nord: Mer de l'Atlantique, entre la Grande-Bretagne, la Scandinavie et les Pays-Bas
mer Adriatique: Partie de la Méditerranée, entre l'Italie et les Balkans
mer Égée: Partie de la Méditerranée, entre la Grèce et la Turquie
mer Ionienne: Partie de la Méditerranée, entre le sud de l'Italie et la Grèce
mer Tyrrhénienne: Partie de la Méditerranée, entre l'Italie, la Corse, la Sardaigne et la Sicile
mer Ligure: Partie de la Méditerranée, entre Gênes et la Corse
mer de Marmara: Mer de Turquie, entre le Bosphore et les Dardanelles
mer d'Azov: Mer peu profonde reliée à la mer Noire, entre l'Ukraine et la Russie
mer d'Irlande: Mer située entre l'Irlande et la Grande-Bretagne
mer de Norvège: Mer de l'Atlantique Nord, entre la Norvège et l'Islande
mer de Barents: Mer de l'océan Arctique, au nord de la Norvège et de la Russie
mer Blanche: Mer de l'océan Arctique, sur la côte nord-ouest de la Russie
mer de Kara: Mer de l'océan Arctique, au nord de la Sibérie occidentale
mer de Beaufort: Mer de l'océan Arctique, au nord de l'Alaska et du Canada
mer de Baffin: Mer située entre le Groenland et l'île de Baffin
mer du Labrador: Mer de l'Atlantique Nord, entre le Labrador et le Groenland
mer des Caraïbes: Mer de l'Atlantique, entre les Antilles, l'Amérique centrale et l'Amérique du Sud
mer des Sargasses: Zone de l'Atlantique Nord, au nord-est des Antilles, où flottent des algues brunes
mer d'Arabie: Partie de l'océan Indien, entre la péninsule Arabique et l'Inde
mer d'Andaman: Partie de l'océan Indien, à l'ouest de la Birmanie et de la Thaïlande
mer de Chine méridionale: Mer du Pacifique, entre la Chine, le Viêt Nam, Bornéo et les Philippines
mer de Chine orientale: Mer du Pacifique, entre la Chine, Taïwan et le sud du Japon
mer Jaune: Mer du Pacifique, entre la Chine et la Corée
mer du Japon: Mer du Pacifique, entre le Japon, la Corée et la Russie
mer d'Okhotsk: Mer du Pacifique, entre la Sibérie et le Kamtchatka
mer des Philippines: Mer du Pacifique, à l'est des Philippines
mer de Java: Mer d'Indonésie, entre Java et Bornéo
mer de Corail: Mer du Pacifique, entre l'Australie et la Nouvelle-Calédonie
mer de Tasman: Mer du Pacifique, entre l'Australie et la Nouvelle-Zélande
mer de Weddell: Mer de l'océan Austral, à l'est de la péninsule Antarctique
Manche: Mer de l'Atlantique, entre la France et la Grande-Bretagne
golfe de Gascogne: Golfe de l'Atlantique, entre la France et l'Espagne
golfe du Lion: Golfe de la Méditerranée, sur les côtes du Languedoc et de la Provence
golfe du Mexique: Golfe de l'Atlantique, bordé par les États-Unis, le Mexique et Cuba
golfe du Saint-Laurent: Golfe de l'est du Canada, où débouche le Saint-Laurent
golfe Persique: Golfe de l'océan Indien, entre l'Iran et la péninsule Arabique
golfe du Bengale: Golfe de l'océan Indien, entre l'Inde et la Birmanie
golfe de Guinée: Golfe de l'Atlantique, sur la côte occidentale de l'Afrique
golfe d'Aden: Golfe de l'océan Indien, entre le Yémen et la Somalie
golfe de Botnie: Golfe de la Baltique, entre la Suède et la Finlande
golfe de Finlande: Golfe de la Baltique, entre la Finlande, l'Estonie et la Russie
golfe de Californie: Golfe du Pacifique, dans le nord-ouest du Mexique
golfe du Tonkin: Golfe de la mer de Chine méridionale, entre le Viêt Nam et la Chine
baie d'Hudson: Vaste mer intérieure du nord-est du Canada
baie James: Prolongement méridional de la baie d'Hudson, entre le Québec et l'Ontario
baie d'Ungava: Baie du nord du Québec, ouverte sur le détroit d'Hudson
baie de Fundy: Baie du Canada, entre le Nouveau-Brunswick et la Nouvelle-Écosse, aux très fortes marées
détroit de Gibraltar: Détroit qui relie l'Atlantique à la Méditerranée, entre l'Espagne et le Maroc
détroit de Magellan: Détroit qui sépare l'Amérique du Sud de la Terre de Feu
détroit de Malacca: Détroit qui sépare la péninsule Malaise de Sumatra
détroit des Dardanelles: Détroit de Turquie, qui relie la mer Égée à la mer de Marmara
Bosphore: Détroit de Turquie, qui relie la mer Noire à la mer de Marmara et sépare l'Europe de l'Asie
canal du Mozambique: Bras de l'océan Indien, entre l'Afrique et Madagascar
Río de la Plata: Estuaire d'Amérique du Sud, entre l'Argentine et l'Uruguay
