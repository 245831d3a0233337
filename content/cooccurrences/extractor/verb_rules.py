"""Rules for the dependents of a verb."""

from itertools import dropwhile

from extractor import phrases
from extractor.arc import Arc, Match, write_complement
from extractor.lexicon import FINITE_TAGS
from extractor.occurrence import Relation
from extractor.phrases import join_words
from extractor.word_lists import GRAMMAR


def match_verb_noun(arc: Arc) -> Match | None:
    if arc.dependent.dependency == "nsubj":
        return match_subject(arc)
    link_tokens = list(dropwhile(lambda token: token.tag == "ADV", arc.between))
    complement = write_complement(arc, link_tokens)
    if not complement:
        return None
    link_forms = [token.form for token in link_tokens]
    # After a negation or a quantity, a bare "de" is an article.
    is_negated = not {"ne", "n'", "pas"}.isdisjoint(arc.sentence.list_preverbal_forms(arc.head))
    is_quantified = (is_negated or link_tokens != arc.between) and link_forms in (["de"], ["d'"])
    phrase = None if is_quantified else join_words(arc.write_head_infinitive(), complement.text)
    is_time_noun = arc.dependent_analysis.lemma in GRAMMAR["time_nouns"]
    if is_time_noun and arc.head_analysis.lemma not in GRAMMAR["time_verbs"]:
        return None
    if arc.dependent.dependency == "obj":
        if not link_forms and arc.head_analysis.lemma not in GRAMMAR["bare_object_verbs"]:
            return None
        has_article = complement.preposition == "de" and link_forms not in (["de"], ["d'"])
        is_direct = has_article or not complement.preposition
        is_object = is_direct and arc.head_analysis.is_transitive and not is_inverted(arc)
        return Match(Relation.VERB_OBJECT, phrase) if is_object else None
    if arc.dependent.dependency.startswith("obl") and complement.preposition:
        return Match(Relation.VERB_COMPLEMENT, phrase, complement.preposition)
    return None


def is_inverted(arc: Arc) -> bool:
    """The parser takes the subject of *dit le comte* for an object."""
    is_finite = bool(arc.head_analysis.tags & FINITE_TAGS)
    preceding = arc.sentence.get_neighbor(arc.head, -1)
    has_subject = arc.head.has_child("nsubj") and preceding.tag != "PUNCT"
    return is_finite and not has_subject and preceding.form != "et"


def match_subject(arc: Arc) -> Match | None:
    noun, verb = arc.dependent_analysis, arc.head_analysis
    is_adjacent = all(token.tag == "AUX" or token.form in ("se", "s'") for token in arc.between)
    if arc.is_head_first or not is_adjacent or verb.lemma in GRAMMAR["light_verbs"]:
        return None
    present_form = arc.sentence.lexicon.get_present_form(verb.lemma, noun.number)
    is_intransitive = verb.is_intransitive or not {"se", "s'"}.isdisjoint(arc.between_forms)
    if not present_form or not is_intransitive or arc.head.has_child("obj", "ccomp", "xcomp"):
        return None
    if arc.sentence.get_neighbor(arc.dependent, -1).tag == "ADP":
        return None
    following = arc.sentence.get_neighbor(arc.head, 1)
    is_complete = following.tag in ("PUNCT", "CCONJ") and following.form not in (":", "«")
    phrase = join_words(
        phrases.write_definite_article(arc.sentence, arc.dependent, noun),
        arc.dependent.form,
        phrases.write_verb(arc.sentence, arc.head, verb, present_form) if is_complete else None,
    )
    return Match(Relation.VERB_SUBJECT, phrase)


def match_verb_infinitive(arc: Arc) -> Match | None:
    complement = write_complement(arc, arc.between)
    is_modal = arc.head_analysis.lemma in GRAMMAR["modal_verbs"]
    if not complement or is_modal or arc.dependent.dependency != "xcomp":
        return None
    phrase = join_words(arc.write_head_infinitive(), complement.text)
    return Match(Relation.VERB_COMPLEMENT, phrase, complement.preposition)


def match_attribute(arc: Arc) -> Match | None:
    is_attributive = arc.head_analysis.lemma in GRAMMAR["attributive_verbs"]
    if arc.between or not arc.is_head_first or not is_attributive:
        return None
    has_complement = arc.sentence.get_neighbor(arc.dependent, 1).tag in ("ADP", "NOUN")
    adjective = None if has_complement else arc.dependent_analysis.lemma
    infinitive = arc.write_head_infinitive()
    if infinitive in GRAMMAR["reflexive_attributive_verbs"]:
        infinitive = None
    return Match(Relation.VERB_ATTRIBUTE, join_words(infinitive, adjective))
