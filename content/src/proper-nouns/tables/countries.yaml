# By ISO 3166-1 code. A name enters ids, as a lemma and as the qualifier of cities: never change it.
AD: { name: Andorre, capital: Andorre-la-Vieille }
AE: { name: les Émirats arabes unis, capital: Abou Dabi }
AF: { name: l'Afghanistan, capital: Kaboul }
AG: { name: Antigua-et-Barbuda, capital: Saint John's }
AI: { name: Anguilla }
AL: { name: l'Albanie, capital: Tirana }
AM: { name: l'Arménie, capital: Erevan }
AO: { name: l'Angola, capital: Luanda }
AR: { name: l'Argentine, capital: Buenos Aires }
AS: { name: les Samoa américaines }
AT: { name: l'Autriche, capital: Vienne }
AU: { name: l'Australie, capital: Canberra }
AW: { name: Aruba }
AZ: { name: l'Azerbaïdjan, capital: Bakou }
BA: { name: la Bosnie-Herzégovine, capital: Sarajevo }
BB: { name: la Barbade, capital: Bridgetown }
BD: { name: le Bangladesh, capital: Dacca }
BE: { name: la Belgique, capital: Bruxelles }
BF: { name: le Burkina Faso, capital: Ouagadougou }
BG: { name: la Bulgarie, capital: Sofia }
BH: { name: Bahreïn, capital: Manama }
BI: { name: le Burundi, capital: Gitega }
BJ: { name: le Bénin, capital: Porto-Novo }
BL: { name: Saint-Barthélemy, title: Saint-Barthélemy (Antilles françaises) }
BM: { name: les Bermudes }
BN: { name: le Brunei, capital: Bandar Seri Begawan }
BO: { name: la Bolivie, capital: Sucre }
BR: { name: le Brésil, capital: Brasilia }
BS: { name: les Bahamas, capital: Nassau }
BT: { name: le Bhoutan, capital: Thimphou }
BW: { name: le Botswana, capital: Gaborone }
BY: { name: la Biélorussie, capital: Minsk, forms: [Bélarus] }
BZ: { name: le Belize, capital: Belmopan }
CA: { name: le Canada, capital: Ottawa }
CD:
  {
    name: la République démocratique du Congo,
    capital: Kinshasa,
    forms: [RDC, Congo-Kinshasa, Zaïre],
  }
CF: { name: la République centrafricaine, capital: Bangui, forms: [Centrafrique] }
CG: { name: la République du Congo, capital: Brazzaville, forms: [Congo, Congo-Brazzaville] }
CH: { name: la Suisse, capital: Berne }
CI: { name: la Côte d'Ivoire, capital: Yamoussoukro }
CK: { name: les Îles Cook }
CL: { name: le Chili, capital: Santiago }
CM: { name: le Cameroun, capital: Yaoundé }
CN: { name: la Chine, capital: Pékin }
CO: { name: la Colombie, capital: Bogota }
CR: { name: le Costa Rica, capital: San José }
CU: { name: Cuba, capital: La Havane }
CV: { name: le Cap-Vert, capital: Praia }
CW: { name: Curaçao }
CY: { name: Chypre, capital: Nicosie, title: Chypre (pays) }
CZ: { name: la Tchéquie, capital: Prague, forms: [République tchèque] }
DE: { name: l'Allemagne, capital: Berlin }
DJ: { name: Djibouti, capital: Djibouti }
DK: { name: le Danemark, capital: Copenhague }
DM: { name: la Dominique, capital: Roseau, title: Dominique (pays) }
DO: { name: la République dominicaine, capital: Saint-Domingue }
DZ: { name: l'Algérie, capital: Alger }
EC: { name: l'Équateur, capital: Quito, title: Équateur (pays) }
EE: { name: l'Estonie, capital: Tallinn }
EG: { name: l'Égypte, capital: Le Caire }
EH: { name: le Sahara occidental }
ER: { name: l'Érythrée, capital: Asmara }
ES: { name: l'Espagne, capital: Madrid }
ET: { name: l'Éthiopie, capital: Addis-Abeba }
FI: { name: la Finlande, capital: Helsinki }
FJ: { name: les Fidji, capital: Suva }
FK: { name: les Îles Malouines }
FM: { name: la Micronésie, capital: Palikir, title: États fédérés de Micronésie }
FO: { name: les Îles Féroé }
FR: { name: la France, capital: Paris }
GA: { name: le Gabon, capital: Libreville }
GB: { name: le Royaume-Uni, capital: Londres }
GD: { name: la Grenade, capital: Saint-Georges, title: Grenade (pays) }
GE: { name: la Géorgie, capital: Tbilissi, title: Géorgie (pays) }
GG: { name: Guernesey }
GH: { name: le Ghana, capital: Accra }
GI: { name: Gibraltar }
GL: { name: le Groenland }
GM: { name: la Gambie, capital: Banjul }
GN: { name: la Guinée, capital: Conakry }
GQ: { name: la Guinée équatoriale }
GR: { name: la Grèce, capital: Athènes }
GT: { name: le Guatemala, capital: Guatemala }
GU: { name: Guam }
GW: { name: la Guinée-Bissau, capital: Bissau }
GY: { name: le Guyana, capital: Georgetown }
HK: { name: Hong Kong }
HN: { name: le Honduras, capital: Tegucigalpa }
HR: { name: la Croatie, capital: Zagreb }
HT: { name: Haïti, capital: Port-au-Prince }
HU: { name: la Hongrie, capital: Budapest }
ID: { name: l'Indonésie, capital: Jakarta }
IE: { name: l'Irlande, capital: Dublin, title: Irlande (pays) }
IL: { name: Israël }
IM: { name: l'Île de Man }
IN: { name: l'Inde, capital: New Delhi }
IQ: { name: l'Irak, capital: Bagdad, forms: [Iraq] }
IR: { name: l'Iran, capital: Téhéran }
IS: { name: l'Islande, capital: Reykjavik }
IT: { name: l'Italie, capital: Rome }
JE: { name: Jersey }
JM: { name: la Jamaïque, capital: Kingston }
JO: { name: la Jordanie, capital: Amman }
JP: { name: le Japon, capital: Tokyo }
KE: { name: le Kenya, capital: Nairobi }
KG: { name: le Kirghizistan, capital: Bichkek }
KH: { name: le Cambodge, capital: Phnom Penh }
KI: { name: les Kiribati, capital: Tarawa-Sud }
KM: { name: les Comores, capital: Moroni }
KN: { name: Saint-Christophe-et-Niévès, capital: Basseterre }
KP: { name: la Corée du Nord, capital: Pyongyang }
KR: { name: la Corée du Sud, capital: Séoul }
KW: { name: le Koweït, capital: Koweït }
KY: { name: les Îles Caïmans }
KZ: { name: le Kazakhstan, capital: Astana }
LA: { name: le Laos, capital: Vientiane }
LB: { name: le Liban, capital: Beyrouth }
LC: { name: Sainte-Lucie, capital: Castries }
LI: { name: le Liechtenstein, capital: Vaduz }
LK: { name: le Sri Lanka }
LR: { name: le Liberia, capital: Monrovia }
LS: { name: le Lesotho, capital: Maseru }
LT: { name: la Lituanie, capital: Vilnius }
LU: { name: le Luxembourg, capital: Luxembourg }
LV: { name: la Lettonie, capital: Riga }
LY: { name: la Libye, capital: Tripoli }
MA: { name: le Maroc, capital: Rabat }
MC: { name: Monaco }
MD: { name: la Moldavie, capital: Chișinău }
ME: { name: le Monténégro, capital: Podgorica }
MF: { name: Saint-Martin, title: Saint-Martin (Antilles françaises) }
MG: { name: Madagascar, capital: Antananarivo }
MH: { name: les Îles Marshall, capital: Majuro }
MK: { name: la Macédoine du Nord, capital: Skopje }
ML: { name: le Mali, capital: Bamako }
MM: { name: la Birmanie, capital: Naypyidaw, forms: [Myanmar] }
MN: { name: la Mongolie, capital: Oulan-Bator }
MO: { name: Macao }
MR: { name: la Mauritanie, capital: Nouakchott }
MT: { name: Malte, capital: La Valette }
MU: { name: Maurice, capital: Port-Louis, forms: [île Maurice], title: Maurice (pays) }
MV: { name: les Maldives, capital: Malé }
MW: { name: le Malawi, capital: Lilongwe }
MX: { name: le Mexique, capital: Mexico }
MY: { name: la Malaisie, capital: Kuala Lumpur }
MZ: { name: le Mozambique, capital: Maputo }
NA: { name: la Namibie, capital: Windhoek }
NC: { name: la Nouvelle-Calédonie }
NE: { name: le Niger, capital: Niamey }
NG: { name: le Nigeria, capital: Abuja }
NI: { name: le Nicaragua, capital: Managua }
NL: { name: les Pays-Bas, capital: Amsterdam }
NO: { name: la Norvège, capital: Oslo }
NP: { name: le Népal, capital: Katmandou }
NR: { name: Nauru }
NZ: { name: la Nouvelle-Zélande, capital: Wellington }
OM: { name: Oman, capital: Mascate }
PA: { name: le Panama, capital: Panama }
PE: { name: le Pérou, capital: Lima }
PF: { name: la Polynésie française }
PG: { name: la Papouasie-Nouvelle-Guinée, capital: Port Moresby }
PH: { name: les Philippines, capital: Manille }
PK: { name: le Pakistan, capital: Islamabad }
PL: { name: la Pologne, capital: Varsovie }
PM: { name: Saint-Pierre-et-Miquelon }
PR: { name: Porto Rico }
PS: { name: la Palestine, title: Palestine (État) }
PT: { name: le Portugal, capital: Lisbonne }
PW: { name: les Palaos, capital: Ngerulmud }
PY: { name: le Paraguay, capital: Asuncion }
QA: { name: le Qatar, capital: Doha }
RO: { name: la Roumanie, capital: Bucarest }
RS: { name: la Serbie, capital: Belgrade }
RU: { name: la Russie, capital: Moscou }
RW: { name: le Rwanda, capital: Kigali }
SA: { name: l'Arabie saoudite, capital: Riyad }
SB: { name: les Îles Salomon, capital: Honiara }
SC: { name: les Seychelles, capital: Victoria }
SD: { name: le Soudan, capital: Khartoum }
SE: { name: la Suède, capital: Stockholm }
SG: { name: Singapour }
SI: { name: la Slovénie, capital: Ljubljana }
SK: { name: la Slovaquie, capital: Bratislava }
SL: { name: la Sierra Leone, capital: Freetown }
SM: { name: Saint-Marin }
SN: { name: le Sénégal, capital: Dakar }
SO: { name: la Somalie, capital: Mogadiscio }
SR: { name: le Suriname, capital: Paramaribo, forms: [Surinam] }
SS: { name: le Soudan du Sud, capital: Djouba }
ST: { name: Sao Tomé-et-Principe, capital: São Tomé }
SV: { name: le Salvador, capital: San Salvador }
SY: { name: la Syrie, capital: Damas }
SZ: { name: l'Eswatini, capital: Mbabane, forms: [Swaziland] }
TD: { name: le Tchad, capital: N'Djaména }
TG: { name: le Togo, capital: Lomé }
TH: { name: la Thaïlande, capital: Bangkok }
TJ: { name: le Tadjikistan, capital: Douchanbé }
TL: { name: le Timor oriental, capital: Dili }
TM: { name: le Turkménistan, capital: Achgabat }
TN: { name: la Tunisie, capital: Tunis }
TO: { name: les Tonga, capital: Nuku'alofa }
TR: { name: la Turquie, capital: Ankara }
TT: { name: Trinité-et-Tobago, capital: Port-d'Espagne }
TV: { name: les Tuvalu, capital: Funafuti }
TW: { name: Taïwan, capital: Taipei }
TZ: { name: la Tanzanie, capital: Dodoma }
UA: { name: l'Ukraine, capital: Kiev }
UG: { name: l'Ouganda, capital: Kampala }
US: { name: les États-Unis, capital: Washington, forms: [USA] }
UY: { name: l'Uruguay, capital: Montevideo }
UZ: { name: l'Ouzbékistan, capital: Tachkent }
VA: { name: le Vatican }
VC: { name: Saint-Vincent-et-les-Grenadines, capital: Kingstown }
VE: { name: le Venezuela, capital: Caracas }
VN: { name: le Viêt Nam, capital: Hanoï, forms: [Vietnam] }
VU: { name: le Vanuatu, capital: Port-Vila }
WF: { name: Wallis-et-Futuna }
WS: { name: les Samoa, capital: Apia }
XK: { name: le Kosovo, capital: Pristina }
YE: { name: le Yémen, capital: Sanaa }
ZA: { name: l'Afrique du Sud, capital: Pretoria }
ZM: { name: la Zambie, capital: Lusaka }
ZW: { name: le Zimbabwe, capital: Harare }
