from extractor.corpora import hash_passage, normalize_passage, split_sentences


def test_splits_a_paragraph_except_after_a_title():
    paragraph = "— M. Roux dort.  Éveillez-le ! dit-elle."
    assert split_sentences(paragraph) == ["M. Roux dort.", "Éveillez-le ! dit-elle."]


def test_hash_matches_the_content_build():
    assert hash_passage(normalize_passage("L’été\u00a0est là.")) == "275b8ad783e4"
