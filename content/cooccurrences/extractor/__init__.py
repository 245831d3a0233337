"""Extracts the cooccurrence table from dependency-parsed corpora."""
