# Model-written expansions of the abbreviations in Littré's references.
#
# names: how Littré writes the author; case, accents and punctuation are ignored.
# titles: an abbreviation takes the first title whose words it abbreviates, in order.
# aliases: tried before the titles, on the start of the reference. "#" stands for a reference made
#   of numbers only, and "*" for any reference that nothing else matches.
Voltaire:
  names: [VOLT., VOLTAIRE]
  titles:
    [
      Essai sur les mœurs,
      Le Siècle de Louis XIV,
      Précis du siècle de Louis XV,
      Dictionnaire philosophique,
      Zaïre,
      Dialogues,
      Histoire de Charles XII,
      Tancrède,
      Alzire,
      La Henriade,
      Le Fanatisme ou Mahomet,
      Histoire de l’empire de Russie,
      L’Orphelin de la Chine,
      Mérope,
      Épîtres,
      Zadig,
      Œdipe,
      Les Scythes,
      Brutus,
      Candide,
      Le Triumvirat,
      Oreste,
      Histoire de Jenni,
      Catilina,
      Sémiramis,
      Histoire du parlement de Paris,
      La Princesse de Babylone,
      Éléments de la philosophie de Newton,
      Olympie,
      Facéties,
      La Mort de César,
      L’Ingénu,
      Vie de Molière,
      Babouc,
      Irène,
      Adélaïde du Guesclin,
      Jeannot et Colin,
      Les Oreilles du comte de Chesterfield,
      Micromégas,
      Memnon,
      Nanine,
      L’Enfant prodigue,
      La Pucelle,
      Mariamne,
      Les Guèbres,
      Zulime,
      Le Taureau blanc,
      Le Temple du goût,
      Le Pauvre Diable,
      L’Écossaise,
      La Prude,
      Les Lois de Minos,
      Agathocle,
      Sophonisbe,
      Ériphyle,
      Annales de l’Empire,
      Odes,
      Stances,
      Satires,
      Poésies mêlées,
      Mélanges littéraires,
      Mélanges historiques,
      Politique et Législation,
      Commentaires sur Corneille,
    ]
  aliases:
    {
      Lett.: Correspondance,
      Phil.: Philosophie,
      Dict. phil.: Dictionnaire philosophique,
      Disc.: Discours en vers sur l’homme,
      l'Homme aux: L’Homme aux quarante écus,
      l'H. aux: L’Homme aux quarante écus,
      Comm. Corn.: Commentaires sur Corneille,
      Comment. sur Corn.: Commentaires sur Corneille,
    }
Jacques-Bénigne Bossuet:
  names: [BOSSUET, BOSS.]
  titles:
    [
      Discours sur l’histoire universelle,
      Histoire des variations des Églises protestantes,
      Sermons,
      Oraison funèbre de la reine d’Angleterre,
      Oraison funèbre de la duchesse d’Orléans,
      Oraison funèbre de Louis de Bourbon,
      Oraison funèbre de Michel Le Tellier,
      Oraison funèbre d’Anne de Gonzague,
      Oraison funèbre de Marie-Thérèse,
      Sermon pour la profession de Mlle de La Vallière,
      Politique tirée de l’Écriture sainte,
      De la connaissance de Dieu et de soi-même,
      Instruction sur les états d’oraison,
      Oraison funèbre du père Bourgoing,
      Avertissements aux protestants,
      Élévations sur les mystères,
      Oraison funèbre d’Henri de Gornay,
      Traité du libre arbitre,
      Pensées chrétiennes,
      Traité de la concupiscence,
      Maximes et réflexions sur la comédie,
      Panégyriques,
      Méditations sur l’Évangile,
    ]
  aliases: { Lett.: Correspondance, Panég.: Panégyriques, Or.: Instruction sur les états d’oraison }
Pierre Corneille:
  names: [CORN., CORNEILLE, P. CORN.]
  titles:
    [
      Cinna,
      Le Cid,
      Nicomède,
      Horace,
      Polyeucte,
      La Mort de Pompée,
      Sertorius,
      Héraclius,
      Rodogune,
      L’Imitation de Jésus-Christ,
      Médée,
      Othon,
      Le Menteur,
      Théodore,
      Œdipe,
      Pertharite,
      Attila,
      La Toison d’or,
      Pulchérie,
      Don Sanche d’Aragon,
      Suréna,
      La Suivante,
      La Suite du Menteur,
      Sophonisbe,
      Agésilas,
      Tite et Bérénice,
      Mélite,
      La Veuve,
      Clitandre,
      L’Illusion comique,
      Andromède,
      La Galerie du Palais,
      La Place Royale,
      Psyché,
    ]
Jean Racine:
  names: [RAC., RACINE]
  titles:
    [
      Britannicus,
      Esther,
      Athalie,
      Andromaque,
      Mithridate,
      Iphigénie,
      Phèdre,
      Bérénice,
      Bajazet,
      Les Plaideurs,
      La Thébaïde,
      Alexandre le Grand,
    ]
Madame de Sévigné:
  names: [SÉV., SÉVIGNÉ, Mme DE SÉVIGNÉ]
  aliases: { '*': Lettres, Lett.: Lettres }
Molière:
  names: [MOL., MOLIÈRE]
  titles:
    [
      Le Tartuffe,
      Le Misanthrope,
      L’Étourdi,
      L’Avare,
      Amphitryon,
      Les Femmes savantes,
      L’École des femmes,
      L’École des maris,
      Le Bourgeois gentilhomme,
      Les Précieuses ridicules,
      Le Dépit amoureux,
      La Critique de l’École des femmes,
      Sganarelle,
      Le Malade imaginaire,
      Monsieur de Pourceaugnac,
      Les Fâcheux,
      George Dandin,
      Les Fourberies de Scapin,
      Le Mariage forcé,
      Dom Juan ou le Festin de pierre,
      Le Médecin malgré lui,
      L’Impromptu de Versailles,
      Dom Garcie de Navarre,
      La Princesse d’Élide,
      L’Amour médecin,
      Le Sicilien,
      Mélicerte,
      Les Amants magnifiques,
      Psyché,
      La Comtesse d’Escarbagnas,
    ]
  aliases:
    {
      Don Juan: Dom Juan ou le Festin de pierre,
      Don Garcie: Dom Garcie de Navarre,
      Tartufe: Le Tartuffe,
    }
Jean de La Fontaine:
  names: [LA FONT., LAFONT., LA FONTAINE]
  titles:
    [
      Fables,
      Les Amours de Psyché,
      L’Oraison de saint Julien,
      La Coupe enchantée,
      Poésies mêlées,
      Philémon et Baucis,
      La Fiancée du roi de Garbe,
      Les Filles de Minée,
      Belphégor,
      La Mandragore,
      Le Berceau,
      L’Hermite,
      La Courtisane amoureuse,
      Mazet de Lamporechio,
      Joconde,
      La Gageure des trois commères,
      La Vie d’Ésope,
      Le Faucon,
      Richard Minutolo,
      La Matrone d’Éphèse,
      Le Calendrier des vieillards,
      Les Oies de frère Philippe,
      Nicaise,
      Le Magnifique,
      Féronde,
      Le Petit Chien,
      Les Rémois,
      Le Tableau,
      Adonis,
      L’Eunuque,
      Le Florentin,
      Ragotin,
      Le Quinquina,
      Le Muletier,
      Le Cocu battu et content,
      Le Diable de Papefiguière,
      Le Psautier,
      Les Lunettes,
      Les Troqueurs,
      Le Roi Candaule,
      Contes,
      Épîtres,
    ]
Nicolas Boileau:
  names: [BOILEAU, BOIL.]
  titles:
    [Satires, L’Art poétique, Le Lutrin, Épîtres, Discours au roi, Épigrammes, Les Héros de roman]
  aliases: { Longin: Traité du sublime, Épître: Épîtres, Satire: Satires }
Jean-Jacques Rousseau:
  names: [J. J. ROUSS., J. J. ROUSSEAU]
  titles:
    [
      Émile,
      Julie ou la Nouvelle Héloïse,
      Les Confessions,
      Les Rêveries du promeneur solitaire,
      Dialogues,
      Considérations sur le gouvernement de Pologne,
      Du contrat social,
      Discours sur l’origine de l’inégalité,
      Lettres écrites de la montagne,
      Lettre à d’Alembert,
    ]
  aliases: { Lett. à: Correspondance, Lettre à: Correspondance }
Blaise Pascal:
  names: [PASC., PASCAL]
  titles: [Les Provinciales, Pensées, Discours sur les passions de l’amour, De l’esprit géométrique]
Jean-Baptiste Massillon:
  names: [MASS., MASSILLON]
  aliases:
    {
      Car.: Carême,
      Avent: Avent,
      Pet.: Petit Carême,
      Or. fun.: Oraisons funèbres,
      Myst.: Mystères,
      Panég.: Panégyriques,
      Confér.: Conférences,
      Prof.: Sermons pour des professions religieuses,
      Paraphr.: Paraphrase des psaumes,
      Disc. syn.: Discours synodaux,
    }
Louis de Saint-Simon:
  names: [SAINT-SIMON, ST-SIMON, ST-SIM., SAINT-SIM.]
  aliases: { '#': Mémoires }
François Fénelon:
  names: [FÉN., FÉNEL., FÉNELON]
  titles:
    [Les Aventures de Télémaque, Traité de l’existence de Dieu, Traité de l’éducation des filles]
  aliases: { '#': Œuvres, Dial. des morts: Dialogues des morts }
Georges-Louis Leclerc de Buffon:
  names: [BUFF., BUFFON]
  aliases:
    {
      Ois.: Histoire naturelle des oiseaux,
      Quadr.: Histoire naturelle des quadrupèdes,
      Min.: Histoire naturelle des minéraux,
      Hist.: Histoire naturelle,
      Morc.: Morceaux choisis,
      Théor.: Théorie de la Terre,
      Époq.: Les Époques de la nature,
      Suppl.: Suppléments à l’Histoire naturelle,
    }
Jean de La Bruyère:
  names: [LA BRUY., LABRUY., LA BRUYÈRE]
  aliases: { '#': Les Caractères, Théophr.: Les Caractères de Théophraste }
Montesquieu:
  names: [MONTESQ., MONTESQUIEU]
  titles:
    [
      De l’esprit des lois,
      Lettres persanes,
      Considérations sur les causes de la grandeur des Romains,
      Essai sur le goût,
      Le Temple de Gnide,
    ]
Mathurin Régnier:
  names: [RÉGNIER]
  titles: [Satires, Élégies, Épîtres, Dialogue, Stances]
Esprit Fléchier:
  names: [FLÉCH., FLÉCHIER]
  titles:
    [
      Oraison funèbre du duc de Montausier,
      Oraison funèbre de Lamoignon,
      Oraison funèbre de Turenne,
      Histoire de Théodose,
      Oraison funèbre de Michel Le Tellier,
      Oraison funèbre de la Dauphine,
      Oraison funèbre de Marie-Thérèse,
      Oraison funèbre de Mme de Montausier,
      Oraison funèbre de Mme d’Aiguillon,
    ]
  aliases: { Serm.: Sermons, Panég.: Panégyriques }
Pierre-Jean de Béranger:
  names: [BÉRANG., BÉRANGER, BÉR.]
  aliases: { '*': Chansons }
Charles Rollin:
  names: [ROLLIN]
  titles: [Histoire ancienne, Traité des études]
  aliases: { Hist. anc.: Histoire ancienne, Traité des Ét.: Traité des études }
Denis Diderot:
  names: [DIDER., DIDEROT]
  titles:
    [
      Essai sur les règnes de Claude et de Néron,
      Le Père de famille,
      Le Neveu de Rameau,
      Lettre sur les aveugles,
      Lettre sur les sourds et muets,
      Essais sur la peinture,
      Pensées philosophiques,
      Le Fils naturel,
    ]
  aliases:
    {
      Salon: Salons,
      Lett. à Mlle Voland: Lettres à Sophie Volland,
      Opin.: Opinions des anciens philosophes,
    }
Bernard de Fontenelle:
  names: [FONTEN., FONTENELLE]
  titles:
    [
      Entretiens sur la pluralité des mondes,
      Histoire des oracles,
      Éloge de Leibnitz,
      Éloge de Newton,
      Éloge de Renau,
      Éloge de Dodart,
      Éloge de Guglielmini,
      Éloge de Bernoulli,
      Éloge de Chazelles,
      Éloge de Vauban,
      Éloge de Malebranche,
      Éloge de Tournefort,
      Éloge de Cassini,
      Éloge de Varignon,
      Éloge de Lémery,
      Éloge de Hartsoeker,
      Éloge de Homberg,
      Éloge de Marsigli,
      Éloge de Boerhaave,
      Éloge de Littre,
      Éloge de Sauveur,
      Éloge de Chirac,
      Éloge de Ruysch,
    ]
  aliases: { Dial.: Dialogues des morts, les Mondes: Entretiens sur la pluralité des mondes }
Jean Le Rond d’Alembert:
  names: [D'ALEMB., D'ALEMBERT]
  titles: [Éloges, Sur la destruction des jésuites]
Antoine Hamilton:
  names: [HAMILT., HAMILTON]
  aliases: { Gram.: Mémoires du comte de Gramont }
François de Malherbe:
  names: [MALH., MALHERBE]
  aliases: { '#': Poésies, le Traité des bienf.: Traité des bienfaits de Sénèque }
Louis-Isaac Lemaistre de Sacy:
  names: [SACI]
  aliases: { Bible: La Bible }
Félicité de Genlis:
  names: [GENLIS, Mme DE GENLIS]
  titles:
    [
      La Maison rustique,
      Les Veillées du château,
      Madame de Maintenon,
      Adèle et Théodore,
      Les Mères rivales,
      Les Vœux téméraires,
      Théâtre d’éducation,
      Mademoiselle de Clermont,
    ]
  aliases:
    {
      Mme de Maintenon: Madame de Maintenon,
      Mlle de la Fayette: Mademoiselle de La Fayette,
      Théât. d'éduc.: Théâtre d’éducation,
    }
Alphonse de Lamartine:
  names: [LAMART., LAMARTINE]
  titles:
    [
      Harmonies poétiques et religieuses,
      Méditations poétiques,
      Nouvelles Méditations poétiques,
      Jocelyn,
      Le Dernier Chant du pèlerinage d’Harold,
      La Mort de Socrate,
      La Chute d’un ange,
    ]
Guillaume-Thomas Raynal:
  names: [RAYNAL]
  titles: [Histoire philosophique des deux Indes]
Louis Bourdaloue:
  names: [BOURDAL., BOURD., BOURDALOUE]
  aliases:
    {
      Pens.: Pensées,
      Car.: Carême,
      Avent: Avent,
      Myst.: Mystères,
      Domin.: Dominicales,
      Exhort.: Exhortations,
      Serm.: Sermons,
      Instr.: Instructions,
    }
Jean-François Regnard:
  names: [REGNARD]
  titles:
    [
      Le Joueur,
      Le Légataire universel,
      Le Distrait,
      Le Bal,
      Démocrite,
      Les Ménechmes,
      Les Folies amoureuses,
      La Sérénade,
      Le Retour imprévu,
      Attendez-moi sous l’orme,
      Voyage de Laponie,
    ]
François-René de Chateaubriand:
  names: [CHATEAUB., CHATEAUBR., CHATEAUBRIAND]
  titles:
    [
      Génie du christianisme,
      Itinéraire de Paris à Jérusalem,
      Les Martyrs,
      Les Natchez,
      Voyage en Amérique,
      Atala,
      René,
      Voyage en Italie,
      Mémoires d’outre-tombe,
    ]
Jean-François Marmontel:
  names: [MARMONTEL, MARMONT.]
  titles: [Les Incas, Bélisaire]
  aliases: { Élém.: Éléments de littérature, Cont.: Contes moraux }
Paul Scarron:
  names: [SCARR., SCARRON, SCAR.]
  titles: [Le Virgile travesti, Le Roman comique, Dom Japhet d’Arménie, Jodelet]
Jean-Louis Guez de Balzac:
  names: [BALZ.]
  titles: [Aristippe ou De la cour, Le Prince, Le Barbon, Socrate chrétien, Entretiens]
  aliases: { '#': Lettres, Lett.: Lettres }
Jacques Delille:
  names: [DELILLE]
  titles:
    [
      L’Énéide,
      Les Trois Règnes de la nature,
      L’Imagination,
      La Conversation,
      Les Géorgiques,
      Le Paradis perdu,
      Les Jardins,
      L’Homme des champs,
      La Pitié,
    ]
Paul-Louis Courier:
  names: [P. L. COUR., P. L. COURIER]
  titles: [Simple Discours, Pamphlet des pamphlets, Gazette du village]
  aliases: { '#': Œuvres, Lett.: Lettres }
Victor Hugo:
  names: [V. HUGO]
  titles:
    [
      Odes,
      Les Orientales,
      Ballades,
      Les Feuilles d’automne,
      Les Chants du crépuscule,
      Les Voix intérieures,
      Hernani,
      Les Rayons et les Ombres,
      Les Contemplations,
      La Légende des siècles,
      Ruy Blas,
      Marion de Lorme,
      Le Roi s’amuse,
    ]
Charles Bonnet:
  names: [BONNET]
  aliases:
    {
      Contempl.: Contemplation de la nature,
      Paling.: La Palingénésie philosophique,
      Lett.: Lettres,
      Consid.: Considérations sur les corps organisés,
      Ess. anal.: Essai analytique sur les facultés de l’âme,
      Ess. psych.: Essai de psychologie,
    }
Alain-René Lesage:
  names: [LESAGE, LE SAGE]
  titles:
    [
      Gil Blas,
      Le Diable boiteux,
      Guzman d’Alfarache,
      Turcaret,
      Estevanille Gonzalez,
      Le Bachelier de Salamanque,
      Crispin rival de son maître,
    ]
Philippe-Paul de Ségur:
  names: [SÉGUR]
  titles: [Histoire de Napoléon et de la Grande Armée]
Vincent Voiture:
  names: [VOIT., VOITURE]
  aliases: { Lett.: Lettres, Poés.: Poésies }
Madame de Maintenon:
  names: [MAINTENON, MAINTEN.]
Jean de Rotrou:
  names: [ROTR., ROTROU]
  titles: [Bélisaire, Antigone, Venceslas, Hercule mourant, Les Sosies, Cosroès]
  aliases: { St Gen.: Le Véritable Saint Genest }
Florent Dancourt:
  names: [DANCOURT]
  titles:
    [
      Les Bourgeoises à la mode,
      Le Chevalier à la mode,
      La Maison de campagne,
      Les Agioteurs,
      La Femme d’intrigues,
      Le Mari retrouvé,
    ]
René Descartes:
  names: [DESC., DESCARTES]
  titles:
    [
      Discours de la méthode,
      Méditations métaphysiques,
      Les Passions de l’âme,
      Les Météores,
      La Dioptrique,
      Les Principes de la philosophie,
      Le Monde,
      L’Homme,
    ]
Charles Pinot Duclos:
  names: [DUCLOS]
  titles: [Considérations sur les mœurs, Histoire de Louis XI]
Germaine de Staël:
  names: [STAËL]
  titles: [Corinne, De l’Allemagne, Delphine]
Cardinal de Retz:
  names: [RETZ]
  aliases: { '#': Mémoires }
Jean-Jacques Barthélemy:
  names: [BARTHÉL., BARTHÉLEMY]
  aliases: { Anach.: Voyage du jeune Anacharsis }
Pierre de Marivaux:
  names: [MARIV., MARIVAUX]
  titles:
    [
      La Vie de Marianne,
      Le Paysan parvenu,
      Le Jeu de l’amour et du hasard,
      Les Fausses Confidences,
      La Surprise de l’amour,
      La Double Inconstance,
      Le Legs,
    ]
Thomas Corneille:
  names: [TH. CORN., TH. CORNEILLE]
  titles:
    [
      Ariane,
      Le Baron d’Albikrac,
      Le Comte d’Essex,
      Le Festin de pierre,
      L’Inconnu,
      La Comtesse d’Orgueil,
      Don Bertrand de Cigarral,
    ]
Étienne de Condillac:
  names: [CONDIL., CONDILL., CONDILLAC]
  titles:
    [
      Histoire ancienne,
      Le Commerce et le Gouvernement,
      L’Art d’écrire,
      Essai sur l’origine des connaissances humaines,
      Grammaire,
      Traité des sensations,
      Traité des systèmes,
      Traité des animaux,
      La Logique,
      L’Art de raisonner,
      La Langue des calculs,
    ]
Claude Favre de Vaugelas:
  names: [VAUGEL., VAUGELAS, VAUG.]
  titles: [Quinte-Curce, Remarques sur la langue française]
André Chénier:
  names: [A. CHÉN., A. CHÉNIER]
  titles:
    [Élégies, Idylles, L’Invention, Odes, Épîtres, Ïambes, L’Aveugle, Le Mendiant, La Jeune Captive]
Jean-Baptiste Rousseau:
  names: [J. B. ROUSS., J. B. ROUSSEAU]
  titles: [Odes, Cantates, Épîtres, Épigrammes, Allégories]
  aliases: { Cantate: Cantates }
Pierre-Augustin Caron de Beaumarchais:
  names: [BEAUMARCH., BEAUMARCHAIS]
  titles: [Le Barbier de Séville, Le Mariage de Figaro, La Mère coupable]
Nicolas de Condorcet:
  names: [CONDORCET]
  titles:
    [
      Éloge de Duhamel,
      Éloge de Maurepas,
      Éloge de Bucquet,
      Éloge de Linné,
      Éloge de Haller,
      Éloge de Tronchin,
      Éloge d’Euler,
      Éloge de d’Alembert,
      Vie de Voltaire,
    ]
Paul Pellisson:
  names: [PELLISSON, PELLISS.]
  titles: [Lettres historiques, Histoire de l’Académie française]
Casimir Delavigne:
  names: [C. DELAV., DELAV., C. DELAVIGNE]
  titles:
    [
      Le Paria,
      Les Vêpres siciliennes,
      Les Messéniennes,
      L’École des vieillards,
      Marino Faliero,
      Louis XI,
      Les Comédiens,
    ]
Jean-François Ducis:
  names: [DUCIS]
  titles: [Othello, Abufar, Oscar, Macbeth, Le Roi Lear, Hamlet, Roméo et Juliette]
Jean-Baptiste Gresset:
  names: [GRESSET, GRESS.]
  titles: [Le Méchant, Ver-Vert, La Chartreuse, Le Lutrin vivant]
  aliases: { Vert-Vert: Ver-Vert }
Honoré-Gabriel de Mirabeau:
  names: [MIRABEAU, MIRAB.]
  aliases: { Collect.: Collection complète des travaux }
Tristan L’Hermite:
  names: [TRISTAN]
  titles: [La Mort de Chrispe, Panthée, La Mariane]
  aliases: { Marianne: La Mariane }
Noël de Hauteroche:
  names: [HAUTEROCHE, HAUTER.]
  titles:
    [
      Crispin médecin,
      Crispin musicien,
      Le Deuil,
      Les Bourgeoises de qualité,
      L’Esprit follet,
      Le Cocher supposé,
      Les Apparences trompeuses,
      Le Souper mal apprêté,
      Les Nobles de province,
      L’Amant qui ne flatte point,
    ]
Marie-Joseph Chénier:
  names: [M. J. CHÉN., M. J. CHÉNIER]
  titles: [Caïus Gracchus, Charles IX, Tibère, Fénelon, Œdipe roi]
  aliases: { Gracques: Caïus Gracchus }
Edme Boursault:
  names: [BOURSAULT]
  titles:
    [Ésope à la cour, Lettres nouvelles, Les Fables d’Ésope, Les Mots à la mode, Le Mercure galant]
Jean Mairet:
  names: [MAIRET, MAIR.]
  titles: [Sophonisbe, Soliman, La Mort d’Asdrubal]
Gui Patin:
  names: [GUI PATIN]
  aliases: { Lett.: Lettres }
Olivier Patru:
  names: [PATRU]
  aliases: { Plaid.: Plaidoyers }
Bernardin de Saint-Pierre:
  names: [BERN. DE ST-P., BERN. DE ST-PIERRE, BERN. DE S.-P.]
  titles: [Paul et Virginie, Études de la nature, Harmonies de la nature, La Chaumière indienne]
Charles de Bernard:
  names: [CH. DE BERNARD]
  titles:
    [
      La Femme de quarante ans,
      Un homme sérieux,
      Le Gentilhomme campagnard,
      La Peau du lion,
      Les Ailes d’Icare,
      La Cinquantaine,
      La Chasse aux amants,
      Le Gendre,
    ]
Luc de Vauvenargues:
  names: [VAUVENARGUES, VAUVEN.]
  titles: [Réflexions et Maximes]
Antoine Houdar de La Motte:
  names: [LAMOTTE, LA MOTTE]
  titles: [Fables, Odes, Inès de Castro]
Pierre-Simon de Laplace:
  names: [LAPLACE, LA PLACE]
  titles: [Exposition du système du monde]
Nicolas Malebranche:
  names: [MALEBR., MALEBRANCHE]
  titles: [De la recherche de la vérité]
Germain-François de Saint-Foix:
  names: [SAINT-FOIX, ST-FOIX]
  aliases: { Ess.: Essais historiques sur Paris }
Jean Sylvain Bailly:
  names: [BAILLY]
  titles: [Histoire de l’astronomie moderne, Histoire de l’astronomie ancienne]
René Aubert de Vertot:
  names: [VERTOT]
  titles: [Histoire des révolutions romaines]
Nicolas Gilbert:
  names: [GILB., GILBERT]
  titles: [Le Dix-huitième Siècle, Mon apologie, Le Jugement dernier]
Pierre-Joseph d’Olivet:
  names: [D'OLIVET]
  titles: [Histoire de l’Académie française, Traité de la prosodie française]
François de La Rochefoucauld:
  names: [LA ROCHEFOUC., LA ROCHEF., LAROCHEF., LA ROCHEFOUCAULD, LAROCHEFOUC.]
  titles: [Maximes, Réflexions diverses]
Horace-Bénédict de Saussure:
  names: [SAUSSURE]
  titles: [Voyages dans les Alpes]
Pierre Nicole:
  names: [NICOLE]
  aliases: { Ess.: Essais de morale }
Alexis Piron:
  names: [PIRON, PIR.]
  titles: [La Métromanie, Gustave Wasa]
Alfred de Musset:
  names: [A. DE MUSSET, A. DE MUSS.]
  titles:
    [Poésies nouvelles, Premières Poésies, Namouna, Rolla, La Coupe et les Lèvres, La Nuit de mai]
Philippe Destouches:
  names: [DESTOUCHES, DESTOUCH.]
  titles: [Le Glorieux, Le Philosophe marié, Le Dissipateur, La Fausse Agnès, L’Irrésolu]
Honorat de Racan:
  names: [RACAN]
  titles: [Les Bergeries, Psaumes]
Philippe Quinault:
  names: [QUIN., QUINAULT]
  titles: [La Mère coquette, Armide, Atys, Thésée, Phaéton, Roland, Proserpine, Alceste]
Jean-François Collin d’Harleville:
  names: [COLLIN D'HARLEV., COLLIN D'HARLEVILLE]
  titles: [Le Vieux Célibataire, L’Optimiste, Les Châteaux en Espagne, L’Inconstant]
Charles-Augustin Sainte-Beuve:
  names: [SAINTE-BEUVE, STE-BEUVE]
  titles: [Port-Royal, Causeries du lundi, Nouveaux Lundis]
Jean Anthelme Brillat-Savarin:
  names: [BRILLAT-SAVARIN]
  titles: [Physiologie du goût]
Sébastien de Vauban:
  names: [VAUBAN]
  titles: [La Dîme royale]
Madame de Caylus:
  names: [Mme DE CAYLUS]
  titles: [Souvenirs]
Antoine Furetière:
  names: [FURETIÈRE]
  titles: [Le Roman bourgeois, Factums]
