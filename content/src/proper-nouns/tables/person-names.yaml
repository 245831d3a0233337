# By Wikidata's name, where it is ambiguous or not the usual one.
Benazeer Bhutto: Benazir Bhutto
François: Pape François
Henri IV: Henri IV d’Angleterre
Naguib Mahfoud: Naguib Mahfouz
Pierre: Saint Pierre
