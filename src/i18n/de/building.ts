import type { building as english } from "../en/building";

export const building = {
  elevation: "Höhe über Boden",
  wall: {
    settings: "Neue Wände",
    convert: "Wände",
    thickness: "Dicke",
    alignment: "Bezugslinie",
    alignments: { inner: "Innen", center: "Achse", outer: "Außen" },
    flip: "Andere Seite",
    flipDescription: "Setzt diesen Wandzug auf die andere Seite seiner Linie",
    sides: { inner: "Innenseite", outer: "Außenseite" },
    facesRoom: "Seite: {{name}}",
    facesSpace: "Raumseite",
    applyToRoom: "Für ganzen Raum",
    split: "Trennen",
    selectJoined: "Wandzug wählen",
  },
  raise: {
    title: "Wände aus dem Plan",
    layer: "Layer mit den Wänden",
    description:
      "Gefundene Wände: {{wallCount}}. Eine Lücke mit Türaufschlag wird zur Tür. Andere Lücken werden zu Öffnungen, die sich danach mit Fenster oder Tür antippen lassen.",
    noWalls:
      "Dieser Layer enthält keine Wände aus zwei parallelen Linien. Wählen Sie einen anderen Layer oder prüfen Sie die Einheit der Zeichnung.",
    tooManyLines:
      "Dieser Layer enthält mehr als {{maxCount, number}} Linien. Wählen Sie einen Layer, der nur die Wände enthält.",
    action: "Wände erstellen",
  },
  opening: {
    sill: "Brüstung",
    shapes: { rectangular: "Rechteck", arched: "Bogen", round: "Rund" },
    fromCorner: "Eckabstand",
    corners: {
      left: "Eckabstand links",
      right: "Eckabstand rechts",
      top: "Eckabstand oben",
      bottom: "Eckabstand unten",
    },
    doorStyle: "Türart",
    doorStyles: { single: "Einflügelig", double: "Zweiflügelig", sliding: "Schiebetür" },
    flipSlide: "Laufrichtung",
    flipTrack: "Andere Seite",
    flipHinge: "Anschlag",
    flipSwing: "Aufschlag",
    flipSill: "Bankseite",
  },
  room: {
    defaultName: "Raum {{number}}",
    commonNames: {
      living: "Wohnen",
      bedroom: "Schlafen",
      kitchen: "Küche",
      bathroom: "Bad",
      hall: "Flur",
      dining: "Essen",
      study: "Arbeiten",
    },
    floor: "Boden",
    ceiling: "Decke",
    dimensions: "Bemaßung",
    materials: { floor: "Bodenbelag", ceiling: "Deckenmaterial" },
    floorRotation: "Verlegerichtung",
    measurements: "Umfang {{perimeter}} · Raumhöhe {{height}}",
    notEnclosed: "Nicht umschlossen",
    notEnclosedHint:
      "Schließen Sie die Wände um diesen Raum oder ziehen Sie seinen Namen in einen geschlossenen Bereich.",
    merged: "Teil von {{name}}",
    list: "Raumflächen",
    total: "Gesamt",
    emptyTitle: "Noch keine Räume",
    emptyDescription:
      "Tippen Sie zwischen geschlossene Wände, um einen Raum zu benennen und seine Fläche zu messen.",
  },
  molding: {
    profile: "Profil",
    atCeiling: "An der Decke",
    ownProfile: "Eigenes Profil",
    ownProfileHint:
      "Für ein eigenes Profil zeichnen Sie unter „Ansicht“ eine geschlossene Form und wählen „Leiste“.",
  },
  furniture: { turn: "Drehen" },
  openSample: "Beispielwohnung öffnen",
  sample: {
    project: "Beispielwohnung",
    layers: {
      finishes: "Oberflächen",
      furniture: "Möbel",
      dimensions: "Bemaßung",
      walls: "Wände",
    },
    rooms: { living: "Wohnen", bedroom: "Schlafen", bathroom: "Bad" },
    views: { overview: "Übersicht", living: "Wohnzimmer", bedroom: "Schlafzimmer" },
  },
} satisfies typeof english;
