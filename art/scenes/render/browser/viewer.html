<!doctype html>
<title>Scene viewer</title>
<style>
  @font-face {
    font-family: Poppins;
    src: url('/node_modules/@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
  }
</style>
<script type="importmap">
  {
    "imports": {
      "three": "/node_modules/three/build/three.module.js",
      "three/addons/": "/node_modules/three/examples/jsm/"
    }
  }
</script>
<script type="module" src="./viewer.js"></script>
