packages:
  - apps/*
  - packages/*

nodeLinker: hoisted

allowBuilds:
  node: true
  esbuild: true
  '@parcel/watcher': false
  unrs-resolver: false

overrides:
  react-native-http-bridge-refurbished>react: 19.3.0
