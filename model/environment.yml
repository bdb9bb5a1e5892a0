name: tenfold-model
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - numpy=2
  - py-opencv=4.13
  - pytorch>=2.10
  - tensorflow-cpu=2.19
  - mypy=1.20
  - ruff=0.16
