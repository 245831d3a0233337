# By Natural Earth's English name, where its French name is missing or unusual.
{ Agra: Agra, Kōbe: Kobe, Varanasi: Bénarès, Mazatlán: Mazatlán, Natal: Natal }
