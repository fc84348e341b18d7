<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Tern preview</title>
		<link rel="icon" href="data:," />
		<style>
			html { height: 100%; display: grid; place-items: center; background: #8a909a; }
			/* The transform makes the body the containing block of modals, which keeps them inside the frame. */
			body { width: min(100vw, 390px); height: min(100vh, 844px); margin: 0; overflow: clip; transform: translateZ(0); }
			#root { display: flex; height: 100%; }
			/* What a phone does by itself: no scroll bars, no focus rings, inputs that grow with their text. */
			* { scrollbar-width: none; outline: none; }
			textarea { field-sizing: content; }
			svg { flex-shrink: 0; }
			@media (min-width: 450px) { body { border-radius: 24px; } }
		</style>
		<script src="/canvaskit.js"></script>
		<script>
			globalThis.skiaReady = CanvasKitInit().then((canvasKit) => {
				globalThis.CanvasKit = canvasKit;
			});
		</script>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
