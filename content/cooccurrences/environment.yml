name: lutrin-cooccurrences
channels:
  - conda-forge
dependencies:
  - python=3.12
  - spacy=3.8
  - spacy-model-fr_core_news_md=3.8.0
  - click
  - pyyaml
  - mypy
  - pytest
  - ruff
  - types-pyyaml
