"""Rules for adjectives, adverbs, nominal complements and coordination."""

from extractor import phrases
from extractor.arc import Arc, Match, write_complement
from extractor.lexicon import Category
from extractor.occurrence import Relation
from extractor.phrases import join_words
from extractor.sentence import Token
from extractor.word_lists import GRAMMAR


def match_noun_adjective(arc: Arc) -> Match | None:
    noun, adjective = arc.head_analysis, arc.dependent
    lexicon = arc.sentence.lexicon
    agrees = lexicon.analyze_form(adjective.form, Category.ADJECTIVE, noun.gender, noun.number)
    if adjective.dependency not in ("amod", "acl") or not agrees:
        return None
    if not arc.is_head_first:
        is_model = not adjective.has_child("advmod") and not arc.between
        return (
            Match(Relation.NOUN_ADJECTIVE, f"{adjective.form} {arc.head.form}")
            if is_model
            else None
        )
    if any(token.form not in ("très", "si", "assez", "trop", "plus") for token in arc.between):
        return None
    following = arc.sentence.get_neighbor(adjective, 1)
    is_participle = adjective.dependency == "acl" or adjective.tag == "VERB"
    has_complement = following.tag in ("ADP", "DET", "ADV") and (
        is_participle or any(child.index > adjective.index for child in adjective.children)
    )
    noun_text = None if has_complement else phrases.write_initial_noun(arc.sentence, arc.head)
    return Match(Relation.NOUN_ADJECTIVE, join_words(noun_text, adjective.form))


def is_plain_epithet(token: Token) -> bool:
    """A participle, unlike *ronde* in *table ronde en bois*, may govern what follows."""
    is_epithet = token.dependency == "amod" and not token.children
    return is_epithet and token.analysis is not None and not token.analysis.verb_flags


def match_nominal_complement(arc: Arc) -> Match | None:
    link_tokens = arc.between
    if arc.head.category is Category.NOUN and link_tokens and is_plain_epithet(link_tokens[0]):
        link_tokens = link_tokens[1:]
    complement = write_complement(arc, link_tokens)
    if not complement or not complement.preposition:
        return None
    if arc.head.category is Category.ADJECTIVE:
        # In *les mains noires du mineur*, the complement belongs to the noun.
        is_epithet = arc.head.dependency == "amod" and not arc.head_analysis.verb_flags
        has_article = not {"du", "des", "la", "l'"}.isdisjoint(arc.between_forms)
        is_superlative = arc.sentence.get_neighbor(arc.head, -1).form == "plus"
        if (is_superlative or (is_epithet and has_article)) and complement.preposition == "de":
            return None
        phrase = join_words(arc.head_analysis.lemma, complement.text)
        return Match(Relation.ADJECTIVE_COMPLEMENT, phrase, complement.preposition)
    if arc.head_analysis.lemma in GRAMMAR["open_head_nouns"]:
        return None
    # The noun may need its adjective (*partie haute du corps*), so this only adds to the count.
    has_epithet = link_tokens is not arc.between
    noun_text = None if has_epithet else phrases.write_initial_noun(arc.sentence, arc.head)
    phrase = join_words(noun_text, complement.text)
    return Match(Relation.NOUN_COMPLEMENT, phrase, complement.preposition)


def match_adverb(arc: Arc) -> Match | None:
    adverb = arc.dependent.form
    is_verb = arc.head.category is Category.VERB
    short_adverbs = GRAMMAR["verb_adverbs" if is_verb else "adjective_adverbs"]
    if arc.between or not (adverb.endswith("ment") or adverb in short_adverbs):
        return None
    if not is_verb:
        phrase = f"{adverb} {arc.head_analysis.lemma}"
        return None if arc.is_head_first else Match(Relation.ADJECTIVE_ADVERB, phrase)
    following = arc.sentence.get_neighbor(arc.dependent, 1)
    if following.tag in ("ADJ", "ADV") or arc.head_analysis.lemma == "avoir":
        return None
    is_model = arc.is_head_first or adverb.endswith("ment")
    infinitive = arc.write_head_infinitive() if is_model else None
    return Match(Relation.VERB_ADVERB, join_words(infinitive, adverb))


def match_coordination(arc: Arc) -> Match | None:
    forms = arc.between_forms
    if arc.head.category is not arc.dependent.category or forms[:1] not in (["et"], ["ou"]):
        return None
    if arc.head.category is not Category.NOUN:
        lemmas = (arc.head_analysis.lemma, forms[0], arc.dependent_analysis.lemma)
        is_verb = arc.head.category is Category.VERB
        is_reflexive = is_verb and arc.write_head_infinitive() != lemmas[0]
        is_model = len(forms) == 1 and not is_reflexive
        return Match(Relation.COORDINATION, join_words(*lemmas)) if is_model else None
    if phrases.parse_link(arc.between[1:]) is None:
        return None
    if arc.sentence.get_neighbor(arc.head, -1).tag != arc.between[-1].tag and len(forms) > 1:
        return None
    second_noun = phrases.write_final_noun(arc.sentence, arc.dependent)
    return Match(Relation.COORDINATION, join_words(arc.head.form, forms[0], second_noun))
