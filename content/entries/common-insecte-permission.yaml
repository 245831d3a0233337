- lemma: insecte
  category: n.m.
  etymology: Du latin insectum.
  senses:
    - definition: Petit animal à six pattes, au corps divisé en trois parties.
      example: Un insecte bourdonne contre la vitre.
      synonyms: [bestiole (fam.)]
  analogies:
    espèces communes: [mouche, abeille, fourmi, papillon, moustique, coccinelle, libellule]
    parties du corps: [antenne, thorax, abdomen, élytre, mandibule, dard]
- lemma: instinct
  category: n.m.
  etymology: Du latin instinctus, « impulsion ».
  senses:
    - definition: Tendance innée qui dicte un comportement.
      example: L'instinct pousse ces oiseaux à migrer.
    - definition: Faculté de sentir juste sans raisonner.
      example: Fiez-vous à votre instinct.
      synonyms: [intuition, flair, inspiration]
- lemma: intervalle
  category: n.m.
  etymology: Du latin intervallum.
  senses:
    - definition: Distance entre deux points.
      example: Laissez un intervalle d'un mètre entre les plants.
      synonyms: [espace, écart, espacement]
    - definition: Temps qui sépare deux moments.
      example: Il est revenu après un court intervalle.
      synonyms: [délai, pause, interruption]
- lemma: invention
  category: n.f.
  etymology: Du latin inventio.
  senses:
    - definition: Création d'une chose nouvelle, ou cette chose.
      example: Cette invention a changé notre vie.
      synonyms: [innovation, découverte, création, trouvaille]
    - definition: Chose imaginée que l'on donne pour vraie.
      example: Cette histoire est une pure invention.
      synonyms: [mensonge, fable, fiction, affabulation]
      antonyms: [vérité]
- lemma: invitation
  category: n.f.
  etymology: Du latin invitatio.
  senses:
    - definition: Fait de prier quelqu'un de venir.
      example: J'accepte volontiers votre invitation.
      synonyms: [offre, proposition]
    - definition: Ce qui pousse à faire quelque chose.
      example: Ce livre est une invitation au voyage.
      synonyms: [appel, incitation, encouragement]
- lemma: ironie
  category: n.f.
  etymology: Du grec eirôneia, « ignorance feinte ».
  senses:
    - definition: Moquerie qui consiste à dire le contraire de ce qu'on pense.
      example: Il m'a félicité avec ironie.
      synonyms: [raillerie, sarcasme, dérision, malice]
      antonyms: [sérieux]
    - definition: Contraste qui ressemble à une moquerie du hasard.
      example: Par une ironie du sort, la caserne des pompiers a brûlé.
- lemma: jadis
  category: adv.
  senses:
    - definition: Dans un passé lointain.
      example: Jadis, un moulin tournait ici.
      labels: [soutenu]
      synonyms: [autrefois, anciennement]
      antonyms: [aujourd'hui]
- lemma: jalousie
  category: n.f.
  senses:
    - definition: Dépit causé par les avantages d'autrui.
      example: Sa réussite excite la jalousie.
      synonyms: [envie]
    - definition: Crainte douloureuse de perdre l'être aimé au profit d'un autre.
      example: Sa jalousie a détruit leur couple.
      synonyms: [possessivité]
      antonyms: [confiance]
    - definition: Volet à lames orientables.
      example: Le soleil filtre à travers les jalousies.
      synonyms: [persienne, store]
- lemma: lecteur
  category: n.
  senses:
    - definition: Personne qui prend connaissance de textes écrits.
      example: Ce roman a conquis de nombreux lecteurs.
    - definition: Appareil qui restitue des données enregistrées.
      example: Insérez la carte dans le lecteur.
      labels: [au masculin]
- lemma: légume
  category: n.m.
  etymology: Du latin legumen.
  senses:
    - definition: Plante potagère dont on mange une partie.
      example: Elle prépare une soupe de légumes.
  analogies:
    racines et tubercules: [carotte, navet, radis, betterave, panais, topinambour]
    cultivés pour leurs feuilles: [épinard, chou, laitue, blette, endive, poireau]
- lemma: liaison
  category: n.f.
  senses:
    - definition: Rapport ou communication entre deux choses.
      example: La liaison avec le navire est coupée.
      synonyms: [communication, contact, connexion]
    - definition: Relation amoureuse suivie.
      example: Leur liaison a duré deux ans.
      synonyms: [aventure, relation, idylle]
    - definition: Prononciation d'une consonne finale devant la voyelle du mot suivant.
      example: On fait la liaison dans « les amis ».
- lemma: littérature
  category: n.f.
  etymology: Du latin litteratura, « écriture ».
  senses:
    - definition: Ensemble des œuvres écrites qui relèvent de l'art.
      example: Elle enseigne la littérature.
      synonyms: [lettres]
    - definition: Ensemble des publications sur un sujet.
      example: La littérature sur ce virus est abondante.
      synonyms: [bibliographie, documentation]
  analogies:
    ses genres: [roman, poésie, théâtre, essai, nouvelle, conte]
    ses courants: [classicisme, romantisme, réalisme, naturalisme, symbolisme, surréalisme]
- lemma: loisir
  category: n.m.
  etymology: Du latin licere, « être permis ».
  senses:
    - definition: Temps libre, ou activité à laquelle on le consacre.
      example: La pêche est son loisir préféré.
      synonyms: [passe-temps, distraction, divertissement]
      antonyms: [travail]
    - definition: Temps dont on dispose pour agir.
      example: Je n'ai pas eu le loisir de vous répondre.
      labels: [soutenu]
      synonyms: [temps, possibilité, occasion]
- lemma: longuement
  category: adv.
  senses:
    - definition: Pendant un temps considérable.
      example: Nous avons longuement discuté.
      synonyms: [longtemps, abondamment, amplement]
      antonyms: [brièvement]
- lemma: luxe
  category: n.m.
  etymology: Du latin luxus, « excès, faste ».
  senses:
    - definition: Manière de vivre coûteuse et raffinée.
      example: Ils vivent dans le luxe.
      synonyms: [opulence, faste, richesse]
      antonyms: [pauvreté, simplicité]
    - definition: Très grande quantité.
      example: Il raconte tout avec un luxe de détails.
      synonyms: [profusion, abondance, foule]
- lemma: marchandise
  category: n.f.
  senses:
    - definition: Produit destiné à la vente.
      example: Les marchandises arrivent par bateau.
      synonyms: [produit, article, denrée]
- lemma: masque
  category: n.m.
  etymology: De l'italien maschera.
  senses:
    - definition: Objet dont on couvre son visage pour le cacher ou le protéger.
      example: Elle porte un masque de velours.
      synonyms: [loup]
    - definition: Apparence trompeuse.
      example: Sa gaieté n'est qu'un masque.
      labels: [figuré]
      synonyms: [façade, déguisement, vernis]
- lemma: matériau
  category: n.m.
  senses:
    - definition: Substance qui sert à construire ou à fabriquer.
      example: Le bois est un matériau isolant.
      synonyms: [matière]
  analogies:
    de construction: [béton, brique, pierre, bois, plâtre, acier, verre]
    ses propriétés: [dureté, résistance, élasticité, densité, porosité]
- lemma: mécanisme
  category: n.m.
  senses:
    - definition: Assemblage de pièces qui produit un mouvement.
      example: Le mécanisme de l'horloge est grippé.
      synonyms: [mouvement, engrenage]
    - definition: Manière dont un phénomène se produit.
      example: Elle étudie les mécanismes de la mémoire.
      synonyms: [processus, fonctionnement, ressort]
- lemma: mépris
  category: n.m.
  senses:
    - definition: Sentiment qui fait juger quelqu'un indigne d'estime.
      example: Il nous regarde avec mépris.
      synonyms: [dédain, condescendance, hauteur, morgue (litt.)]
      antonyms: [respect, estime]
    - definition: Attitude de qui ne fait aucun cas d'une chose.
      example: Son mépris du danger m'effraie.
      synonyms: [dédain]
      antonyms: [crainte]
- lemma: mérite
  category: n.m.
  etymology: Du latin meritum.
  senses:
    - definition: Ce qui rend une personne digne d'estime.
      example: Chacun reconnaît son mérite.
      synonyms: [valeur, talent, vertu]
    - definition: Qualité appréciable d'une chose.
      example: Ce plan a le mérite d'être simple.
      synonyms: [avantage, intérêt]
      antonyms: [défaut]
- lemma: merveille
  category: n.f.
  etymology: Du latin mirabilia, « choses admirables ».
  senses:
    - definition: Chose qui suscite une grande admiration.
      example: Ce jardin est une merveille.
      synonyms: [splendeur, bijou, enchantement, chef-d'œuvre]
      antonyms: [horreur]
- lemma: meuble
  category: n.m.
  etymology: Du latin mobilis, « qui peut être déplacé ».
  senses:
    - definition: Objet déplaçable qui sert à aménager une pièce.
      example: Ce meuble vient de ma grand-mère.
  analogies:
    pour ranger: [armoire, commode, buffet, bahut, étagère, bibliothèque, vaisselier]
    pour s'asseoir: [chaise, fauteuil, canapé, tabouret, banc, pouf]
- lemma: miracle
  category: n.m.
  etymology: Du latin miraculum, « prodige ».
  senses:
    - definition: Fait inexplicable attribué à une intervention divine.
      example: On prête des miracles à ce saint.
      synonyms: [prodige]
    - definition: Chose étonnante et heureuse.
      example: Ce pont est un miracle d'équilibre.
      synonyms: [prodige, merveille]
- lemma: miroir
  category: n.m.
  senses:
    - definition: Surface polie qui renvoie les images.
      example: Elle se regarde dans le miroir.
      synonyms: [glace, psyché]
    - definition: Ce qui donne l'image fidèle de quelque chose.
      example: Le roman est le miroir de son époque.
      labels: [figuré]
      synonyms: [reflet, image, portrait]
- lemma: mœurs
  category: n.f.
  etymology: Du latin mores.
  senses:
    - definition: Habitudes de vie d'une société, d'une personne ou d'une espèce (toujours au pluriel).
      example: Elle étudie les mœurs de ce peuple.
      synonyms: [coutume, usage, habitude]
    - definition: Conduite jugée selon la morale.
      example: C'était un homme de mœurs irréprochables.
      synonyms: [moralité, conduite]
- lemma: monstre
  category: n.m.
  etymology: Du latin monstrum, « prodige ».
  senses:
    - definition: Être imaginaire d'aspect effrayant.
      example: Un monstre garde l'entrée de la grotte.
      synonyms: [créature, bête]
    - definition: Personne d'une cruauté révoltante.
      example: Seul un monstre a pu faire cela.
      synonyms: [barbare, brute, sauvage]
  analogies:
    dans les mythes: [chimère, hydre, cyclope, minotaure, gorgone, harpie]
    dans les contes: [ogre, dragon, vampire, loup-garou, troll]
- lemma: monument
  category: n.m.
  etymology: Du latin monumentum.
  senses:
    - definition: Ouvrage remarquable par son architecture ou élevé en souvenir.
      example: Nous avons visité les monuments de Rome.
      synonyms: [édifice]
    - definition: Œuvre imposante et durable.
      example: Ce roman est un monument de la littérature.
      labels: [figuré]
      synonyms: [chef-d'œuvre, sommet, classique]
  analogies:
    pour le souvenir: [mémorial, stèle, mausolée, cénotaphe, obélisque, statue]
    à visiter: [château, cathédrale, palais, abbaye, beffroi, amphithéâtre]
- lemma: nécessité
  category: n.f.
  etymology: Du latin necessitas.
  senses:
    - definition: Caractère de ce dont on ne peut se dispenser.
      example: Dormir est une nécessité.
      synonyms: [besoin, obligation, impératif]
      antonyms: [luxe]
- lemma: nettement
  category: adv.
  senses:
    - definition: D'une manière claire.
      example: On voit nettement la côte.
      synonyms: [distinctement, clairement]
      antonyms: [vaguement]
    - definition: Dans une mesure incontestable.
      example: Il va nettement mieux.
      synonyms: [beaucoup, bien, sensiblement]
      antonyms: [légèrement]
- lemma: nid
  category: n.m.
  etymology: Du latin nidus.
  senses:
    - definition: Abri que les oiseaux bâtissent pour y pondre.
      example: Les hirondelles ont fait leur nid sous le toit.
    - definition: Logement intime et confortable.
      example: Ils se sont aménagé un nid douillet.
      labels: [figuré]
      synonyms: [cocon, refuge, foyer]
    - definition: Lieu où se rassemblent des gens dangereux.
      example: Ce port était un nid de pirates.
      labels: [figuré]
      synonyms: [repaire, antre]
- lemma: noblesse
  category: n.f.
  senses:
    - definition: Classe qui tient ses titres de la naissance ou du souverain.
      example: La noblesse perdit ses privilèges en 1789.
      synonyms: [aristocratie]
      antonyms: [roture]
    - definition: Élévation des sentiments ou des manières.
      example: Il a agi avec noblesse.
      synonyms: [grandeur, dignité, magnanimité]
      antonyms: [bassesse]
- lemma: nœud
  category: n.m.
  etymology: Du latin nodus.
  senses:
    - definition: Entrelacement serré d'un fil ou d'une corde.
      example: Fais un nœud à ton lacet.
    - definition: Point essentiel d'une difficulté.
      example: Voilà le nœud du problème.
      labels: [figuré]
      synonyms: [cœur, fond, centre]
    - definition: Unité de vitesse des navires, d'un mille marin à l'heure.
      example: Le voilier file dix nœuds.
- lemma: noyau
  category: n.m.
  senses:
    - definition: Partie dure qui enferme la graine de certains fruits.
      example: Retirez le noyau des abricots.
    - definition: Partie centrale de quelque chose.
      example: Le noyau de la Terre est fait surtout de fer.
      synonyms: [cœur, centre]
    - definition: Petit groupe stable et actif.
      example: Un noyau de fidèles l'entoure.
      labels: [figuré]
      synonyms: [groupe, cercle, poignée]
- lemma: nuance
  category: n.f.
  senses:
    - definition: Chacun des degrés d'une même couleur.
      example: J'aime cette nuance de bleu.
      synonyms: [ton, teinte, tonalité]
    - definition: Différence légère.
      example: Il y a une nuance entre ces deux mots.
      synonyms: [différence, distinction, subtilité]
- lemma: nullement
  category: adv.
  senses:
    - definition: En aucune façon.
      example: Cela ne me gêne nullement.
      labels: [soutenu]
      synonyms: [aucunement, point (litt.)]
- lemma: obscurité
  category: n.f.
  etymology: Du latin obscuritas.
  senses:
    - definition: Absence de lumière.
      example: Il avance à tâtons dans l'obscurité.
      synonyms: [noir, ténèbres, nuit, pénombre]
      antonyms: [clarté, lumière]
    - definition: Caractère de ce qui se comprend mal.
      example: On lui reproche l'obscurité de son style.
      synonyms: [hermétisme, opacité, confusion]
      antonyms: [limpidité]
    - definition: Absence de renom.
      example: Ce peintre est mort dans l'obscurité.
      synonyms: [anonymat, oubli]
      antonyms: [célébrité]
- lemma: obstacle
  category: n.m.
  etymology: Du latin obstaculum.
  senses:
    - definition: Ce qui barre le passage.
      example: Le cheval a franchi l'obstacle.
      synonyms: [barrière, haie]
    - definition: Ce qui gêne ou retarde une action.
      example: Son projet rencontre bien des obstacles.
      labels: [figuré]
      synonyms: [difficulté, écueil, entrave, embûche]
      antonyms: [aide]
- lemma: occupation
  category: n.f.
  etymology: Du latin occupatio.
  senses:
    - definition: Ce à quoi l'on emploie son temps.
      example: Le jardinage est son occupation favorite.
      synonyms: [activité, passe-temps, distraction]
    - definition: Fait de s'installer en maître dans un lieu.
      example: Le pays a subi quatre ans d'occupation.
      synonyms: [domination]
      antonyms: [libération]
- lemma: océan
  category: n.m.
  etymology: Du grec Ôkeanos.
  senses:
    - definition: Très vaste étendue d'eau salée.
      example: Ils ont traversé l'océan à la voile.
      synonyms: [mer]
    - definition: Immense étendue.
      example: Un océan de verdure entoure le village.
      labels: [figuré]
      synonyms: [mer, immensité]
  analogies:
    ses mouvements: [vague, houle, marée, courant, ressac, déferlante]
    ses fonds: [abysse, fosse, dorsale, récif, haut-fond]
- lemma: orage
  category: n.m.
  senses:
    - definition: Perturbation violente avec éclairs, tonnerre et souvent pluie.
      example: Un orage a éclaté dans la soirée.
    - definition: Explosion de colère ou période de troubles.
      example: Il se tut et laissa passer l'orage.
      labels: [figuré]
      synonyms: [tempête, tourmente, crise]
      antonyms: [accalmie]
  analogies:
    dans le ciel: [éclair, foudre, tonnerre, cumulonimbus, nuée]
    pluie et vent: [averse, grêle, déluge, rafale, bourrasque]
- lemma: patience
  category: n.f.
  etymology: Du latin patientia.
  senses:
    - definition: Aptitude à attendre ou à supporter sans s'énerver.
      example: Elle répond aux enfants avec patience.
      synonyms: [calme, douceur, indulgence]
      antonyms: [impatience]
    - definition: Constance dans un long travail.
      example: Ce puzzle demande de la patience.
      synonyms: [persévérance, ténacité, constance]
- lemma: patrie
  category: n.f.
  etymology: Du latin patria, « pays du père ».
  senses:
    - definition: Pays où l'on est né ou auquel on se sent appartenir.
      example: L'exilé rêve de revoir sa patrie.
      synonyms: [pays, terre]
    - definition: Lieu où une chose est née ou s'épanouit.
      example: La Grèce est la patrie de la démocratie.
      labels: [figuré]
      synonyms: [berceau]
- lemma: paysage
  category: n.m.
  senses:
    - definition: Étendue de terrain que le regard embrasse.
      example: Du sommet, le paysage est superbe.
      synonyms: [panorama, vue, site, décor]
    - definition: Aspect d'ensemble d'un domaine.
      example: Le paysage politique a changé.
      labels: [figuré]
      synonyms: [scène, situation, contexte]
  analogies:
    le relief: [colline, vallée, plaine, plateau, falaise, coteau]
    la végétation: [forêt, prairie, bocage, lande, garrigue, steppe]
- lemma: péché
  category: n.m.
  etymology: Du latin peccatum, « faute ».
  senses:
    - definition: Faute contre la loi divine.
      example: Il a confessé ses péchés.
      synonyms: [faute, manquement]
  analogies:
    fautes capitales: [orgueil, avarice, envie, colère, luxure, gourmandise, paresse]
    le pardon: [confession, absolution, pénitence, repentir, rédemption]
- lemma: pente
  category: n.f.
  senses:
    - definition: Inclinaison d'un terrain ou d'une surface.
      example: La pente est raide.
      synonyms: [côte, montée, descente, déclivité]
    - definition: Tendance qui entraîne.
      example: Il suit sa pente naturelle.
      labels: [figuré]
      synonyms: [penchant, inclination, tendance]
- lemma: péril
  category: n.m.
  etymology: Du latin periculum.
  senses:
    - definition: Situation qui menace l'existence ou la sûreté.
      example: Ils ont affronté mille périls.
      labels: [soutenu]
      synonyms: [danger, risque, menace]
      antonyms: [sécurité]
- lemma: permission
  category: n.f.
  etymology: Du latin permissio.
  senses:
    - definition: Droit de faire quelque chose, accordé par quelqu'un.
      example: Il est sorti sans ma permission.
      synonyms: [autorisation, accord, consentement]
      antonyms: [interdiction]
    - definition: Congé accordé à un militaire.
      example: Le soldat a obtenu une permission.
      synonyms: [congé]
