# Model-written dates, appended to the descriptions of Wikidata that have none.
Abbé Prévost: 1697-1763
Ada Lovelace: 1815-1852
Adam Mickiewicz: 1798-1855
Adolf Hitler: 1889-1945
Adolphe Thiers: 1797-1877
Adrien-Marie Legendre: 1752-1833
Agnès Varda: 1928-2019
Agota Kristof: 1935-2011
Akira Kurosawa: 1910-1998
Alain Mabanckou: né en 1966
Alain-Fournier: 1886-1914
Alain-René Lesage: 1668-1747
Albert Memmi: 1920-2020
Alberto Giacometti: 1901-1966
Alessandro Manzoni: 1785-1873
Alessandro Volta: 1745-1827
Alexander Graham Bell: 1847-1922
Alexander Pope: 1688-1744
Alexander von Humboldt: 1769-1859
Alexandre Grothendieck: 1928-2014
Alexandre Pouchkine: 1799-1837
Alexandre Soljenitsyne: 1918-2008
Alexis de Tocqueville: 1805-1859
Alfred Dreyfus: 1859-1935
Alfred Kastler: 1902-1984
Alfred Nobel: 1833-1896
Alfred Sisley: 1839-1899
Alfred de Vigny: 1797-1863
Alice Munro: 1931-2024
Alphonse Daudet: 1840-1897
Ambroise Paré: vers 1510-1590
Amelia Earhart: 1897-1937
Amin Maalouf: né en 1949
Anatole France: 1844-1924
Anaïs Nin: 1903-1977
Andrew Jackson: 1767-1845
Andreï Sakharov: 1921-1989
André Breton: 1896-1966
André Chénier: 1762-1794
André Gide: 1869-1951
André Malraux: 1901-1976
André Maurois: 1885-1967
Andrée Chedid: 1920-2011
Andy Warhol: 1928-1987
Angela Merkel: née en 1954
Anna de Noailles: 1876-1933
Anne Frank: 1929-1945
Annie Ernaux: née en 1940
Antoine Watteau: 1684-1721
Anton Tchekhov: 1860-1904
Antoni Gaudí: 1852-1926
Antonin Artaud: 1896-1948
Antonio Gramsci: 1891-1937
Antonio Vivaldi: 1678-1741
Antonín Dvořák: 1841-1904
Aristide Briand: 1862-1932
Armand Jean du Plessis de Richelieu: 1585-1642
Arthur C. Clarke: 1917-2008
Arthur Honegger: 1892-1955
Arthur Miller: 1915-2005
Arthur Schopenhauer: 1788-1860
Astrid Lindgren: 1907-2002
August Strindberg: 1849-1912
Auguste Bartholdi: 1834-1904
Auguste Comte: 1798-1857
Auguste Renoir: 1841-1919
Auguste Rodin: 1840-1917
Augustin Fresnel: 1788-1827
Augustin Louis Cauchy: 1789-1857
Augustin d’Hippone: 354-430
Avicenne: 980-1037
Ayn Rand: 1905-1982
Barbara: 1930-1997
Baruch Spinoza: 1632-1677
Benazir Bhutto: 1953-2007
Benito Mussolini: 1883-1945
Benjamin Constant: 1767-1830
Benjamin Disraeli: 1804-1881
Benjamin Franklin: 1706-1790
Benoît Mandelbrot: 1924-2010
Bernard Le Bouyer de Fontenelle: 1657-1757
Berthe Morisot: 1841-1895
Bertolt Brecht: 1898-1956
Bertrand Russell: 1872-1970
Bill Clinton: né en 1946
Blaise Cendrars: 1887-1961
Bob Dylan: né en 1941
Boccace: 1313-1375
Boris Eltsine: 1931-2007
Boris Pasternak: 1890-1960
Boris Vian: 1920-1959
Béla Bartók: 1881-1945
Calvin Coolidge: 1872-1933
Camille Claudel: 1864-1943
Camille Corot: 1796-1875
Camille Flammarion: 1842-1925
Camille Pissarro: 1830-1903
Camille Saint-Saëns: 1835-1921
Carl Gustav Jung: 1875-1961
Carl Sagan: 1934-1996
Carlo Goldoni: 1707-1793
Catherine II de Russie: 1729-1796
Catherine de Médicis: 1519-1589
Charles Babbage: 1791-1871
Charles Bukowski: 1920-1994
Charles Fourier: 1772-1837
Charles Gounod: 1818-1893
Charles Le Brun: 1619-1690
Charles Nodier: 1780-1844
Charles Péguy: 1873-1914
Charles Trenet: 1913-2001
Charles-Augustin Sainte-Beuve: 1804-1869
Charles-Maurice de Talleyrand-Périgord: 1754-1838
Christian Dior: 1905-1957
Christine de Pizan: 1364-vers 1430
Christopher Marlowe: 1564-1593
Cicéron: 106-43 av. J.-C.
Claude Bernard: 1813-1878
Claude Debussy: 1862-1918
Claude Lévi-Strauss: 1908-2009
Claude-Henri de Rouvroy de Saint-Simon: 1760-1825
Claudio Monteverdi: 1567-1643
Clément Marot: 1496-1544
Comtesse de Ségur: 1799-1874
Confucius: vers 551-479 av. J.-C.
Czesław Miłosz: 1911-2004
D. H. Lawrence: 1885-1930
Daniel Bernoulli: 1700-1782
Daniel Defoe: vers 1660-1731
Dario Fo: 1926-2016
David Hume: 1711-1776
Diego Vélasquez: 1599-1660
Djalâl ad-Dîn Rûmî: 1207-1273
Django Reinhardt: 1910-1953
Dmitri Chostakovitch: 1906-1975
Donatello: vers 1386-1466
Doris Lessing: 1919-2013
Du Fu: 712-770
Dwight David Eisenhower: 1890-1969
Démocrite: vers 460-vers 370 av. J.-C.
Démosthène: 384-322 av. J.-C.
Edgar Allan Poe: 1809-1849
Edgar Degas: 1834-1917
Edmond Rostand: 1868-1918
Edmond de Goncourt: 1822-1896
Edmund Husserl: 1859-1938
Edward Gibbon: 1737-1794
Edward Jenner: 1749-1823
Elfriede Jelinek: née en 1946
Elias Canetti: 1905-1994
Elie Wiesel: 1928-2016
Emily Brontë: 1818-1848
Emily Dickinson: 1830-1886
Emmanuel Kant: 1724-1804
Emmanuelle Charpentier: née en 1968
Enrico Fermi: 1901-1954
Erich Maria Remarque: 1898-1970
Erik Satie: 1866-1925
Ernest Renan: 1823-1892
Ernest Rutherford: 1871-1937
Erwin Schrödinger: 1887-1961
Euclide: vers 300 av. J.-C.
Eugene O’Neill: 1888-1953
Eugène Ionesco: 1909-1994
Eugène Labiche: 1815-1888
Eugène Pottier: 1816-1887
Eugène Sue: 1804-1857
Eugène Viollet-le-Duc: 1814-1879
Euripide: vers 480-406 av. J.-C.
Ezra Pound: 1885-1972
F. Scott Fitzgerald: 1896-1940
Federico García Lorca: 1898-1936
Ferdinand Foch: 1851-1929
Ferdinand de Saussure: 1857-1913
Fernand Braudel: 1902-1985
Fernand Léger: 1881-1955
Fernand de Magellan: vers 1480-1521
Fernandel: 1903-1971
Fernando Pessoa: 1888-1935
Fiodor Dostoïevski: 1821-1881
Francis Ponge: 1899-1988
Francis Poulenc: 1899-1963
Franklin Delano Roosevelt: 1882-1945
Frantz Fanon: 1925-1961
Franz Kafka: 1883-1924
Franz Liszt: 1811-1886
Franz Schubert: 1797-1828
François Arago: 1786-1853
François Guizot: 1787-1874
François Jacob: 1920-2013
François Mansart: 1598-1666
François Mauriac: 1885-1970
François Quesnay: 1694-1774
François de La Rochefoucauld: 1613-1680
François de Malherbe: 1555-1628
Françoise Barré-Sinoussi: née en 1947
Françoise Sagan: 1935-2004
Friedrich Dürrenmatt: 1921-1990
Friedrich Engels: 1820-1895
Friedrich Hölderlin: 1770-1843
Friedrich Nietzsche: 1844-1900
Friedrich Schiller: 1759-1805
Frédéric Bastiat: 1801-1850
Frédéric Bazille: 1841-1870
Frédéric Chopin: 1810-1849
Frédéric Joliot-Curie: 1900-1958
Frédéric Mistral: 1830-1914
Félix Mendelssohn Bartholdy: 1809-1847
Fénelon: 1651-1715
G. K. Chesterton: 1874-1936
Gabriel Fauré: 1845-1924
Gabriel García Márquez: 1927-2014
Gabriel Marcel: 1889-1973
Gabriele D’Annunzio: 1863-1938
Gao Xingjian: né en 1940
Gaspard Monge: 1746-1818
Gaston Bachelard: 1884-1962
Geoffrey Chaucer: vers 1340-1400
Georg Cantor: 1845-1918
Georg Friedrich Haendel: 1685-1759
Georg Wilhelm Friedrich Hegel: 1770-1831
George Bernard Shaw: 1856-1950
George Clooney: né en 1961
George H. W. Bush: 1924-2018
George Orwell: 1903-1950
George W. Bush: né en 1946
Georges Bataille: 1897-1962
Georges Bernanos: 1888-1948
Georges Bizet: 1838-1875
Georges Brassens: 1921-1981
Georges Clemenceau: 1841-1929
Georges Cuvier: 1769-1832
Georges Feydeau: 1862-1921
Georges Méliès: 1861-1938
Georges Perec: 1936-1982
Georges Pompidou: 1911-1974
Georges Seurat: 1859-1891
Georges-Louis Leclerc de Buffon: 1707-1788
Gerald Ford: 1913-2006
Germaine de Staël: 1766-1817
Gilbert du Motier de La Fayette: 1757-1834
Gilles Deleuze: 1925-1995
Gioachino Rossini: 1792-1868
Giosuè Carducci: 1835-1907
Gottfried Keller: 1819-1890
Gottfried Wilhelm Leibniz: 1646-1716
Gotthold Ephraim Lessing: 1729-1781
Grazia Deledda: 1871-1936
Guillaume de Machaut: vers 1300-1377
Gustav Mahler: 1860-1911
Gustave Courbet: 1819-1877
Gustave Eiffel: 1832-1923
Gustave Le Bon: 1841-1931
Guy Debord: 1931-1994
H. G. Wells: 1866-1946
H. P. Lovecraft: 1890-1937
Hannah Arendt: 1906-1975
Hannibal Barca: 247-vers 183 av. J.-C.
Harold Pinter: 1930-2008
Harper Lee: 1926-2016
Harriet Beecher Stowe: 1811-1896
Harry S. Truman: 1884-1972
Haruki Murakami: né en 1949
Hector Berlioz: 1803-1869
Heinrich Heine: 1797-1856
Helen Keller: 1880-1968
Henri Becquerel: 1852-1908
Henri Bergson: 1859-1941
Henri Cartier-Bresson: 1908-2004
Henri Matisse: 1869-1954
Henri Michaux: 1899-1984
Henri Moissan: 1852-1907
Henri Poincaré: 1854-1912
Henri Troyat: 1911-2007
Henri de Toulouse-Lautrec: 1864-1901
Henri-Frédéric Amiel: 1821-1881
Henry David Thoreau: 1817-1862
Henry James: 1843-1916
Henry Longfellow: 1807-1882
Henry de Montherlant: 1895-1972
Herbert Hoover: 1874-1964
Herbert Spencer: 1820-1903
Herman Melville: 1819-1891
Hermann Hesse: 1877-1962
Hernán Cortés: 1485-1547
Herta Müller: née en 1953
Hippolyte Taine: 1828-1893
Horace: 65-8 av. J.-C.
Héraclite: vers 500 av. J.-C.
Hô Chi Minh: 1890-1969
Ian Fleming: 1908-1964
Igor Stravinsky: 1882-1971
Imre Kertész: 1929-2016
Indira Gandhi: 1917-1984
Irène Joliot-Curie: 1897-1956
Isabelle de Charrière: 1740-1805
Ivan Bounine: 1870-1953
Ivan Pavlov: 1849-1936
Ivan Tourgueniev: 1818-1883
J. D. Salinger: 1919-2010
J. M. G. Le Clézio: né en 1940
J. R. R. Tolkien: 1892-1973
Jack Kerouac: 1922-1969
Jack London: 1876-1916
Jackson Pollock: 1912-1956
Jacques Delors: 1925-2023
Jacques Derrida: 1930-2004
Jacques Lacan: 1901-1981
Jacques Maritain: 1882-1973
Jacques Monod: 1910-1976
Jacques Offenbach: 1819-1880
Jacques Prévert: 1900-1977
Jacques-Henri Bernardin de Saint-Pierre: 1737-1814
James Cook: 1728-1779
James Ensor: 1860-1949
James Joyce: 1882-1941
James Madison: 1751-1836
James Prescott Joule: 1818-1889
James Watt: 1736-1819
Jane Austen: 1775-1817
Jawaharlal Nehru: 1889-1964
Jean Anouilh: 1910-1987
Jean Arp: 1886-1966
Jean Baudrillard: 1929-2007
Jean Cocteau: 1889-1963
Jean Gabin: 1904-1976
Jean Genet: 1910-1986
Jean Giono: 1895-1970
Jean Giraudoux: 1882-1944
Jean Jaurès: 1859-1914
Jean Le Rond d’Alembert: 1717-1783
Jean Moulin: 1899-1943
Jean Perrin: 1870-1942
Jean Piaget: 1896-1980
Jean Renoir: 1894-1979
Jean Sibelius: 1865-1957
Jean Siméon Chardin: 1699-1779
Jean-Auguste-Dominique Ingres: 1780-1867
Jean-Baptiste Colbert: 1619-1683
Jean-Baptiste Lully: 1632-1687
Jean-Baptiste Say: 1767-1832
Jean-Dominique Cassini: 1625-1712
Jean-François Champollion: 1790-1832
Jean-François Lyotard: 1924-1998
Jean-François Millet: 1814-1875
Jean-Honoré Fragonard: 1732-1806
Jean-Léon Gérôme: 1824-1904
Jean-Michel Basquiat: 1960-1988
Jean-Philippe Rameau: 1683-1764
Jeanne Moreau: 1928-2017
Jeremy Bentham: 1748-1832
Jimmy Carter: 1924-2024
Joan Miró: 1893-1983
Johann Gottlieb Fichte: 1762-1814
Johann Heinrich Pestalozzi: 1746-1827
Johannes Brahms: 1833-1897
Johannes Gutenberg: vers 1400-1468
Johannes Kepler: 1571-1630
John Adams: 1735-1826
John Keats: 1795-1821
John Locke: 1632-1704
John Maynard Keynes: 1883-1946
John Steinbeck: 1902-1968
John von Neumann: 1903-1957
Jorge Luis Borges: 1899-1986
Joris-Karl Huysmans: 1848-1907
Joseph Brodsky: 1940-1996
Joseph Conrad: 1857-1924
Joseph Haydn: 1732-1809
Joseph John Thomson: 1856-1940
Joseph Joubert: 1754-1824
Joseph-Louis Gay-Lussac: 1778-1850
Joséphine Baker: 1906-1975
Jules Barbey d’Aurevilly: 1808-1889
Jules Bordet: 1870-1961
Jules Ferry: 1832-1893
Jules Massenet: 1842-1912
Jules Mazarin: 1602-1661
Jules Michelet: 1798-1874
Jules Vallès: 1832-1885
Julia Kristeva: née en 1941
Julien Gracq: 1910-2007
Julio Cortázar: 1914-1984
Karel Čapek: 1890-1938
Karl Barth: 1886-1968
Karl Marx: 1818-1883
Karl Popper: 1902-1994
Kateb Yacine: 1929-1989
Kazuo Ishiguro: né en 1954
Kenzaburō Ōe: 1935-2023
Konrad Adenauer: 1876-1967
Kurt Gödel: 1906-1978
Kurt Vonnegut: 1922-2007
Kwame Nkrumah: 1909-1972
Lautréamont: 1846-1870
Lazare Carnot: 1753-1823
Le Corbusier: 1887-1965
Le Tasse: 1544-1595
Leconte de Lisle: 1818-1894
Leonard Cohen: 1934-2016
Leïla Slimani: née en 1981
Li Bai: 701-762
Linus Torvalds: né en 1969
Liu Xiaobo: 1955-2017
Lope de Vega: 1562-1635
Lord Byron: 1788-1824
Louis Aragon: 1897-1982
Louis Armstrong: 1901-1971
Louis Hémon: 1880-1913
Louis Néel: 1904-2000
Louis de Broglie: 1892-1987
Louis de Rouvroy de Saint-Simon: 1675-1755
Louis-Ferdinand Céline: 1894-1961
Louis-Lazare Zamenhof: 1859-1917
Louise Bourgeois: 1911-2010
Louise Labé: vers 1524-1566
Luc Montagnier: 1932-2022
Lucrèce: vers 98-55 av. J.-C.
Ludwig Feuerbach: 1804-1872
Ludwig Wittgenstein: 1889-1951
Luigi Pirandello: 1867-1936
Luís de Camões: vers 1524-1580
Lyndon B. Johnson: 1908-1973
Léo Delibes: 1836-1891
Léo Ferré: 1916-1993
Léon Foucault: 1819-1868
Léon Tolstoï: 1828-1910
Léon Trotski: 1879-1940
Madame de Lafayette: 1634-1693
Mahomet: vers 570-632
Mao Zedong: 1893-1976
Marc Chagall: 1887-1985
Marcel Duchamp: 1887-1968
Marcel Pagnol: 1895-1974
Marceline Desbordes-Valmore: 1786-1859
Marco Polo: 1254-1324
Margaret Thatcher: 1925-2013
Marguerite Duras: 1914-1996
Marguerite Yourcenar: 1903-1987
Marina Tsvetaïeva: 1892-1941
Mario Vargas Llosa: 1936-2025
Marlène Dietrich: 1901-1992
Marquis de Sade: 1740-1814
Martin Heidegger: 1889-1976
Mary Shelley: 1797-1851
Maurice Allais: 1911-2010
Maurice Barrès: 1862-1923
Maurice Druon: 1918-2009
Maurice Jarre: 1924-2009
Maurice Leblanc: 1864-1941
Maurice Merleau-Ponty: 1908-1961
Maurice Ravel: 1875-1937
Max Born: 1882-1970
Max Ernst: 1891-1976
Max Frisch: 1911-1991
Max Jacob: 1876-1944
Max Planck: 1858-1947
Max Weber: 1864-1920
Maxime Gorki: 1868-1936
Maximilien de Robespierre: 1758-1794
Maya Angelou: 1928-2014
Michael Faraday: 1791-1867
Michel Foucault: 1926-1984
Michel Legrand: 1932-2019
Michel Tournier: 1924-2016
Mikhaïl Boulgakov: 1891-1940
Mikhaïl Cholokhov: 1905-1984
Mikhaïl Gorbatchev: 1931-2022
Mikhaïl Lermontov: 1814-1841
Milan Kundera: 1929-2023
Mère Teresa: 1910-1997
Nadar: 1820-1910
Nadine Gordimer: 1923-2014
Naguib Mahfouz: 1911-2006
Napoléon III: 1808-1873
Nathalie Sarraute: 1900-1999
Nathaniel Hawthorne: 1804-1864
Niccolò Paganini: 1782-1840
Nicolas Appert: 1749-1841
Nicolas Copernic: 1473-1543
Nicolas Gogol: 1809-1852
Nicolas Machiavel: 1469-1527
Nicolas Malebranche: 1638-1715
Nicolas Poussin: 1594-1665
Nicolas de Condorcet: 1743-1794
Nicéphore Niépce: 1765-1833
Niels Bohr: 1885-1962
Niki de Saint Phalle: 1930-2002
Nikita Khrouchtchev: 1894-1971
Noam Chomsky: né en 1928
Novalis: 1772-1801
Octave Mirbeau: 1848-1917
Octavio Paz: 1914-1998
Odilon Redon: 1840-1916
Olivier Messiaen: 1908-1992
Olympe de Gouges: 1748-1793
Orhan Pamuk: né en 1952
Oscar Wilde: 1854-1900
Otto von Bismarck: 1815-1898
Ovide: 43 av. J.-C.-vers 17 apr. J.-C.
Pablo Neruda: 1904-1973
Patrick Modiano: né en 1945
Paul Bourget: 1852-1935
Paul Celan: 1920-1970
Paul Claudel: 1868-1955
Paul Dirac: 1902-1984
Paul Dukas: 1865-1935
Paul Henri Thiry d’Holbach: 1723-1789
Paul Langevin: 1872-1946
Paul Ricœur: 1913-2005
Paul Signac: 1863-1935
Paul Valéry: 1871-1945
Paul Éluard: 1895-1952
Paulo Coelho: né en 1947
Percy Bysshe Shelley: 1792-1822
Philippe Jaccottet: 1925-2021
Philippe Pétain: 1856-1951
Philippe de Belgique: né en 1960
Pier Paolo Pasolini: 1922-1975
Pierre Abélard: 1079-1142
Pierre Bonnard: 1867-1947
Pierre Boulez: 1925-2016
Pierre Bourdieu: 1930-2002
Pierre Choderlos de Laclos: 1741-1803
Pierre Gassendi: 1592-1655
Pierre Kropotkine: 1842-1921
Pierre Loti: 1850-1923
Pierre Paul Rubens: 1577-1640
Pierre de Coubertin: 1863-1937
Pierre de Fermat: mort en 1665
Pierre-Gilles de Gennes: 1932-2007
Pierre-Jean de Béranger: 1780-1857
Pierre-Joseph Proudhon: 1809-1865
Piotr Ilitch Tchaïkovski: 1840-1893
Plaute: vers 254-184 av. J.-C.
Plotin: vers 205-270
Plutarque: vers 46-vers 125
Prosper Mérimée: 1803-1870
Pétrarque: 1304-1374
Rainer Maria Rilke: 1875-1926
Ralph Waldo Emerson: 1803-1882
Ramsès II: XIIIᵉ siècle av. J.-C.
Ray Bradbury: 1920-2012
Raymond Aron: 1905-1983
Raymond Poincaré: 1860-1934
Raymond Queneau: 1903-1976
Raymond Radiguet: 1903-1923
René Char: 1907-1988
Richard Feynman: 1918-1988
Richard Nixon: 1913-1994
Richard Wagner: 1813-1883
Roald Amundsen: 1872-1928
Roald Dahl: 1916-1990
Robert Boyle: 1627-1691
Robert Burns: 1759-1796
Robert Delaunay: 1885-1941
Robert Desnos: 1900-1945
Robert Doisneau: 1912-1994
Robert Frost: 1874-1963
Robert Oppenheimer: 1904-1967
Robert Schuman: 1886-1963
Robert Schumann: 1810-1856
Robert Walser: 1878-1956
Rodolphe Töpffer: 1799-1846
Roger Martin du Gard: 1881-1958
Roland Barthes: 1915-1980
Romain Gary: 1914-1980
Ronald Reagan: 1911-2004
Rosa Bonheur: 1822-1899
Rosa Luxemburg: 1871-1919
Rosalind Elsie Franklin: 1920-1958
Rutebeuf: XIIIᵉ siècle
Sacha Guitry: 1885-1957
Saint-John Perse: 1887-1975
Samuel Beckett: 1906-1989
Samuel Johnson: 1709-1784
Samuel Taylor Coleridge: 1772-1834
Samuel de Champlain: mort en 1635
Sarah Bernhardt: 1844-1923
Saul Bellow: 1915-2005
Selma Lagerlöf: 1858-1940
Shakira: née en 1977
Shinzō Abe: 1954-2022
Sigmund Freud: 1856-1939
Sigrid Undset: 1882-1949
Siméon Denis Poisson: 1781-1840
Simón Bolívar: 1783-1830
Sinclair Lewis: 1885-1951
Sophie Germain: 1776-1831
Sophocle: vers 495-406 av. J.-C.
Stanley Kubrick: 1928-1999
Stefan Zweig: 1881-1942
Stéphane Mallarmé: 1842-1898
Sully Prudhomme: 1839-1907
Susan Sontag: 1933-2004
Svetlana Aleksievitch: née en 1948
Sylvia Plath: 1932-1963
Sénèque: mort en 65
Søren Kierkegaard: 1813-1855
T. S. Eliot: 1888-1965
Tacite: vers 55-vers 120
Tennessee Williams: 1911-1983
Terry Pratchett: 1948-2015
Thalès: vers 625-vers 547 av. J.-C.
Theodor Mommsen: 1817-1903
Theodore Roosevelt: 1858-1919
Thomas Hardy: 1840-1928
Thomas Hobbes: 1588-1679
Thomas More: 1478-1535
Thomas Paine: 1737-1809
Thucydide: vers 460-vers 400 av. J.-C.
Théodore Géricault: 1791-1824
Théodore de Banville: 1823-1891
Théophile Gautier: 1811-1872
Tim Berners-Lee: né en 1955
Tina Turner: 1939-2023
Tite-Live: vers 59 av. J.-C.-17 apr. J.-C.
Toni Morrison: 1931-2019
Truman Capote: 1924-1984
Tycho Brahe: 1546-1601
Ulrich Zwingli: 1484-1531
Ulysses S. Grant: 1822-1885
Umberto Eco: 1932-2016
Urbain Le Verrier: 1811-1877
Ursula K. Le Guin: 1929-2018
V. S. Naipaul: 1932-2018
Valéry Giscard d’Estaing: 1926-2020
Vasco de Gama: vers 1469-1524
Victor Horta: 1861-1947
Victor Vasarely: 1906-1997
Virginia Woolf: 1882-1941
Vladimir Nabokov: 1899-1977
Václav Havel: 1936-2011
Walt Disney: 1901-1966
Walt Whitman: 1819-1892
Walter Benjamin: 1892-1940
Walter Scott: 1771-1832
Washington Irving: 1783-1859
Werner Heisenberg: 1901-1976
William Bouguereau: 1825-1905
William Butler Yeats: 1865-1939
William Faulkner: 1897-1962
William Golding: 1911-1993
William Herschel: 1738-1822
William James: 1842-1910
William Somerset Maugham: 1874-1965
William Wordsworth: 1770-1850
Wisława Szymborska: 1923-2012
Woodrow Wilson: 1856-1924
Xi Jinping: né en 1953
Xénophon: vers 430-vers 355 av. J.-C.
Yukio Mishima: 1925-1970
Yves Montand: 1921-1991
Yves Saint Laurent: 1936-2008
Émile Durkheim: 1858-1917
Émile Verhaeren: 1855-1916
Émilie du Châtelet: 1706-1749
Épicure: 341-270 av. J.-C.
Érasme: vers 1467-1536
Ésope: VIᵉ siècle av. J.-C.
Étienne Bonnot de Condillac: 1714-1780
Étienne de La Boétie: 1530-1563
Évariste Galois: 1811-1832
