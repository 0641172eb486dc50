import type { Translation } from '../../translation.types';
import type en from '../en/run';

export default {
  pace: 'Allure',
  average: 'Moyenne {{pace}}',
  route: 'Ton parcours jusqu’ici',
  noRoute: 'Ton parcours apparaît dès que tu avances.',
  splits: 'Temps au kilomètre',
  noSplits: 'Le premier arrive à 1 {{unit}}.',
  keepOpen: 'Garde cette page ouverte. Un navigateur coupe le GPS quand l’écran est verrouillé.',
  gps: {
    good: 'GPS prêt',
    searching: 'Recherche du GPS. Va à ciel ouvert.',
    lost: 'GPS perdu. Le chrono continue.',
  },
  treadmill: {
    speed: 'Vitesse',
    otherSpeed: 'Recopie celle du tapis',
    slower: 'Moins vite',
    faster: 'Plus vite',
    hint: 'Règle la vitesse à chaque changement du tapis, ou saisis simplement la distance à la fin.',
    typedHint: 'Celle qu’affiche le tapis. Elle remplace la distance calculée d’après tes vitesses.',
    other: 'Autre',
  },
  location: {
    denied:
      'Une course en extérieur a besoin de ta position pour la distance et l’allure, et l’accès a été refusé. Autorise-le dans les Réglages. Ton parcours reste sur cet appareil.',
    deniedInBrowser:
      'Une course en extérieur a besoin de ta position pour la distance et l’allure, et l’accès a été refusé. Autorise la localisation pour ce site avec l’icône à côté de la barre d’adresse.',
    approximate:
      'Seule ta position approximative est autorisée, ce qui ne permet pas de mesurer une course. Active la position exacte dans les Réglages.',
    servicesOff:
      'La localisation est désactivée sur cet appareil. Active-la pour suivre une course en extérieur.',
    unsupported:
      'Cet appareil ne donne aucune position à l’app. Utilise Course sur tapis, ou note ta course après coup.',
  },
  distance: 'Distance',
  moving: 'En mouvement {{time}}',
  mayLock: 'Tu peux verrouiller l’écran. La course continue jusqu’à ce que tu la termines.',
  pause: 'Pause',
  resume: 'Reprendre la course',
  paused: 'En pause. La distance ne compte pas.',
  typedHint: 'Le GPS a mesuré {{distance}}. Saisis-en une autre seulement si tu la connais mieux.',
  note: {
    lost: 'Pas de GPS pendant {{time}}.',
    straightLine: 'Ce passage compte au plus comme une ligne droite.',
    ride: 'Pendant {{time}}, tu allais trop vite pour courir. Cela n’ajoute aucune distance.',
    typeLater: 'Tu pourras saisir la distance à la fin.',
    paceOfRest: 'L’allure est celle du reste.',
    corrected: 'La distance est celle saisie, ou celle de la montre.',
  },
  report: {
    movingTime: 'En mouvement',
    splitsKey: '≈ signale un tronçon qui n’a pas été mesuré en entier.',
    routeKey: 'Les pointillés marquent une coupure, une pause ou un trajet en véhicule.',
    route: 'Parcours',
  },
  start: {
    waiting: {
      title: 'Recherche du GPS',
      message: 'Place-toi à ciel ouvert. Cela prend en général quelques secondes.',
      action: 'Partir sans GPS',
    },
    ready: {
      title: 'GPS prêt',
      message: 'Ta course compte dès la première foulée.',
      action: 'Lancer la course',
    },
  },
  notice: {
    title: 'Course en extérieur',
    text: 'Le GPS mesure ta course.',
  },
  spoken: {
    metric: 'Kilomètre {{n}}.',
    imperial: 'Mile {{n}}.',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    seconds_one: '{{count}} seconde',
    seconds_other: '{{count}} secondes',
  },
} satisfies Translation<typeof en>;
