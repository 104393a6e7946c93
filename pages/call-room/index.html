<!doctype html>
<script type="module" src="./src/main.ts"></script>
