packages:
  - apps/*
  - packages/*

allowBuilds:
  '@parcel/watcher': false
  esbuild: true
  node: true
  unrs-resolver: false

nodeLinker: hoisted

overrides:
  react-native-http-bridge-refurbished>react: 19.3.0
patchedDependencies:
  expo-audio: patches/expo-audio.patch
  expo-network: patches/expo-network.patch
  expo-share-intent: patches/expo-share-intent.patch
  expo-speech: patches/expo-speech.patch
  pdfjs-dist: patches/pdfjs-dist.patch
  react-native: patches/react-native.patch
  react-native-http-bridge-refurbished: patches/react-native-http-bridge-refurbished.patch
