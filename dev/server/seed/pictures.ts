const LIGHTHOUSE_SCENE = `
	<defs>
		<linearGradient id="sky" x2="0" y2="1">
			<stop stop-color="#3F8FC4"/><stop offset=".65" stop-color="#A9D8DF"/><stop offset="1" stop-color="#FBE7BD"/>
		</linearGradient>
		<linearGradient id="sea" x2="0" y2="1"><stop stop-color="#5FB3B8"/><stop offset="1" stop-color="#12607F"/></linearGradient>
		<radialGradient id="glow"><stop stop-color="#FFF8E0"/><stop offset="1" stop-color="#FFF8E0" stop-opacity="0"/></radialGradient>
	</defs>
	<rect width="300" height="125" fill="url(#sky)"/>
	<circle cx="205" cy="112" r="62" fill="url(#glow)"/><circle cx="205" cy="112" r="14" fill="#FFFBEA"/>
	<g fill="#FFF" opacity=".45"><ellipse cx="235" cy="40" rx="46" ry="5"/><ellipse cx="258" cy="50" rx="34" ry="4"/></g>
	<rect y="124" width="300" height="76" fill="url(#sea)"/>
	<path d="M188 131h34M194 139h24M183 149h42M197 161h20M186 175h34" stroke="#FFF6DA" stroke-width="2" stroke-linecap="round" opacity=".7"/>
	<path d="M0 106q60-14 108 6l16 22q22 10 28 34l22 32H0z" fill="#2A4A58"/><path d="M0 146q70-12 104 22l16 32H0z" fill="#1A3441"/>
	<path d="M53 104l5-56h14l5 56z" fill="#FBF7EE"/><path d="M56.8 61h16.4l1 12H55.8zM54.7 85h20.6l1 11H53.7z" fill="#D2493F"/>
	<path d="M59 37h12v10H59z" fill="#FFE9A3"/><path d="M55 46h20v3H55zM56 38l9-9 9 9z" fill="#1A3441"/>`;

function drawRidges(skyColor: string, ridgeColor: string): string {
	return `
		<defs><linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyColor}"/><stop offset=".7" stop-color="#FDE9C8"/></linearGradient></defs>
		<rect width="300" height="200" fill="url(#sky)"/><circle cx="185" cy="70" r="20" fill="#FFF9E8"/>
		<g fill="${ridgeColor}">
			<path d="M0 112l48-40 30 22 40-44 58 56 36-22 88 38v78H0z" opacity=".3"/>
			<path d="M0 138l62-32 52 28 52-20 50 22 84-34v98H0z" opacity=".5"/>
			<path d="M0 152q70-14 140 12t160-8v44H0z"/>
		</g>`;
}

function createSvg(scene: string, viewBox = "0 0 300 200"): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${scene}</svg>`;
}

export const SEED_PICTURES = {
	lighthouse: createSvg(LIGHTHOUSE_SCENE),
	lighthouseTower: createSvg(LIGHTHOUSE_SCENE, "10 14 110 110"),
	morningRidges: createSvg(drawRidges("#79B8D8", "#1F5A52")),
	eveningRidges: createSvg(drawRidges("#E58A74", "#43305F")),
};
