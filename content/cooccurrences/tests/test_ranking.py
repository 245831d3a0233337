import pytest

from extractor.occurrence import Wording
from extractor.ranking import Evidence, choose_wording, compute_log_likelihood


def test_log_likelihood_is_zero_for_independent_words():
    assert compute_log_likelihood(10, 100, 100, 1000) == pytest.approx(0)


def test_log_likelihood_of_words_that_always_occur_together():
    assert compute_log_likelihood(10, 10, 10, 20) == pytest.approx(27.726, abs=0.001)


def test_log_likelihood_is_negative_for_a_pair_rarer_than_chance():
    assert compute_log_likelihood(1, 100, 100, 1000) < 0


def test_chooses_the_most_frequent_wording():
    singular, plural = Wording("œil bleu", "m", ""), Wording("yeux bleus", "m", "")
    evidence = [Evidence(wording, None) for wording in (singular, plural, plural, None)]
    assert choose_wording(evidence) == plural


def test_has_no_wording_for_a_pair_that_seldom_stands_alone():
    evidence = [Evidence(Wording("avoir l'air", "", "m"), None), *[Evidence(None, None)] * 20]
    assert choose_wording(evidence) is None
