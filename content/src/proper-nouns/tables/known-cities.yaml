# By country: the cities that a French-speaking reader may have heard of, besides large capitals and French prefectures.
FR:
  [
    Reims,
    Le Havre,
    Aix-en-Provence,
    Brest,
    Mulhouse,
    Dunkerque,
    Roubaix,
    Tourcoing,
    Cannes,
    Antibes,
    Calais,
    Béziers,
    Saint-Nazaire,
    Cherbourg-en-Cotentin,
    Lorient,
    Saint-Malo,
    Arles,
    Bayonne,
    Biarritz,
    Narbonne,
    Sète,
    Vichy,
    Lourdes,
    Dieppe,
    Deauville,
    Honfleur,
    Saint-Tropez,
    Chamonix-Mont-Blanc,
    Verdun,
    Fontainebleau,
    Compiègne,
    Cognac,
    Beaune,
    Saumur,
    Menton,
    Grasse,
    Montélimar,
    Arcachon,
    Boulogne-sur-Mer,
    Valenciennes,
    Lens,
    Cambrai,
    Sedan,
    Bayeux,
    Lisieux,
    Amboise,
    Bergerac,
    Brive-la-Gaillarde,
    Millau,
    Orange,
    Saint-Germain-en-Laye,
    Boulogne-Billancourt,
    Soissons,
    Épernay,
    Rochefort,
    Évian-les-Bains,
    Pointe-à-Pitre,
    Kourou,
    Étretat,
    Chantilly,
  ]
BE:
  [
    Anvers,
    Gand,
    Bruges,
    Liège,
    Namur,
    Charleroi,
    Mons,
    Tournai,
    Louvain,
    Malines,
    Ostende,
    Ypres,
    Courtrai,
    Verviers,
    Arlon,
    Dinant,
    Spa,
    Bastogne,
    Binche,
  ]
CH:
  [
    Zurich,
    Bâle,
    Lausanne,
    Lucerne,
    Lugano,
    Fribourg,
    Neuchâtel,
    Sion,
    Montreux,
    Vevey,
    Bienne,
    La Chaux-de-Fonds,
    Saint-Gall,
    Locarno,
    Davos,
    Delémont,
  ]
CA:
  [
    Laval,
    Gatineau,
    Sherbrooke,
    Trois-Rivières,
    Saguenay,
    Longueuil,
    Rimouski,
    Gaspé,
    Lévis,
    Toronto,
    Vancouver,
    Calgary,
    Edmonton,
    Winnipeg,
    Halifax,
    Moncton,
  ]
US:
  [
    New York,
    Los Angeles,
    Chicago,
    San Francisco,
    Boston,
    Philadelphie,
    Miami,
    Houston,
    Dallas,
    Seattle,
    Détroit,
    Atlanta,
    Las Vegas,
    La Nouvelle-Orléans,
    Denver,
    Phoenix,
    San Diego,
    Baltimore,
    Memphis,
    Nashville,
    Honolulu,
    Pittsburgh,
    Saint-Louis,
    Salt Lake City,
    Minneapolis,
    Cleveland,
    Orlando,
    Baton Rouge,
    Portland,
  ]
GB:
  [
    Édimbourg,
    Glasgow,
    Manchester,
    Liverpool,
    Birmingham,
    Oxford,
    Cambridge,
    Bristol,
    Cardiff,
    Belfast,
    Douvres,
    Leeds,
    York,
    Brighton,
  ]
DE:
  [
    Munich,
    Hambourg,
    Cologne,
    Francfort-sur-le-Main,
    Stuttgart,
    Dresde,
    Leipzig,
    Nuremberg,
    Düsseldorf,
    Brême,
    Hanovre,
    Bonn,
    Heidelberg,
    Mayence,
    Sarrebruck,
    Dortmund,
    Potsdam,
    Coblence,
  ]
IT:
  [
    Milan,
    Naples,
    Turin,
    Florence,
    Venise,
    Gênes,
    Bologne,
    Palerme,
    Pise,
    Vérone,
    Sienne,
    Parme,
    Trieste,
    Bari,
    Catane,
    Ravenne,
    Modène,
    Aoste,
    Cagliari,
  ]
ES:
  [
    Barcelone,
    Séville,
    Valence,
    Grenade,
    Cordoue,
    Bilbao,
    Tolède,
    Saragosse,
    Málaga,
    Cadix,
    Pampelune,
    Salamanque,
    Saint-Sébastien,
    Saint-Jacques-de-Compostelle,
    Alicante,
  ]
LU: [Luxembourg]
IS: [Reykjavik]
MT: [La Valette]
PT: [Porto, Coimbra, Funchal]
NL: [Rotterdam, La Haye, Utrecht, Maastricht, Eindhoven]
AT: [Salzbourg, Innsbruck, Graz]
PL: [Cracovie, Gdańsk, Wrocław]
RU:
  [
    Saint-Pétersbourg,
    Vladivostok,
    Volgograd,
    Novossibirsk,
    Kazan,
    Irkoutsk,
    Mourmansk,
    Sotchi,
    Kaliningrad,
    Iekaterinbourg,
  ]
UA: [Odessa, Kharkiv, Lviv, Sébastopol, Yalta]
GR: [Thessalonique, Héraklion]
TR: [Istanbul, Izmir, Antalya]
HR: [Dubrovnik, Split]
SE: [Göteborg, Malmö]
NO: [Bergen]
IE: [Cork]
MA: [Casablanca, Marrakech, Fès, Tanger, Agadir, Meknès]
DZ: [Oran, Constantine, Annaba, Tlemcen, Tamanrasset]
TN: [Sfax, Sousse, Kairouan, Bizerte]
EG: [Alexandrie, Louxor, Assouan, Suez, Gizeh]
CI: [Abidjan, Bouaké]
CM: [Douala]
BJ: [Cotonou]
BI: [Bujumbura]
ML: [Tombouctou]
SN: [Saint-Louis]
CD: [Lubumbashi, Kisangani, Goma]
CG: [Pointe-Noire]
NG: [Lagos]
ZA: [Le Cap, Johannesbourg, Durban]
TZ: [Dar es Salam, Zanzibar]
KE: [Mombasa]
SA: [La Mecque, Médine, Djeddah]
AE: [Dubaï]
IL: [Tel Aviv-Jaffa, Haïfa, Nazareth]
SY: [Alep]
IQ: [Mossoul, Bassora]
IR: [Ispahan, Chiraz]
UZ: [Samarcande, Boukhara]
PK: [Karachi, Lahore]
IN: [Bombay, Calcutta, Chennai, Bangalore, Bénarès, Agra, Jaipur, Pondichéry]
CN: [Shanghai, Canton, Nankin, Shenzhen, Wuhan, Xi'an, Lhassa, Chengdu]
JP: [Kyoto, Osaka, Hiroshima, Nagasaki, Yokohama, Kobe, Sapporo, Nagoya]
VN: [Hô-Chi-Minh-Ville, Hué]
MM: [Rangoun]
AU: [Sydney, Melbourne, Brisbane, Perth, Adélaïde]
NZ: [Auckland]
NC: [Nouméa]
PF: [Papeete]
BR: [Rio de Janeiro, São Paulo, Salvador, Manaus, Recife]
MX: [Acapulco, Guadalajara, Cancún, Veracruz]
CO: [Medellín, Carthagène des Indes]
PE: [Cuzco]
BO: [La Paz]
CL: [Valparaíso]
AR: [Ushuaïa]
