import type { Translation } from '../../translation.types';
import type en from '../en/report';

export default {
  eyebrow: 'Informe de la sesión',
  saved: 'Sesión guardada',
  averageZone: 'Zona {{zone}} de media',
  intensityFelt: 'Intensidad, según el esfuerzo que indicaste.',
  intensityMeasured: 'Intensidad: tu pulso medio como parte de tu reserva cardíaca.',
  duration: 'Duración',
  effort: 'Esfuerzo',
  rounds: 'Asaltos',
  workTime: 'Tiempo de trabajo',
  sets: 'Series',
  reps: 'Reps.',
  volume: 'Volumen',
  setNumber: 'Serie {{number}}',
  loadFromTrimp: 'La carga es el TRIMP calculado con tu pulso.',
  loadFromEffort: 'La carga sale de tu esfuerzo: RPE {{rpe}} × {{minutes}} min ÷ 10.',
  heartRate: 'Frecuencia cardíaca',
  avgPulse: 'Pulso medio',
  peakPulse: 'Pulso pico',
  pulseTime: 'Tiempo con pulso',
  calories: 'Calorías (estimadas)',
  curveLabel: 'Pulso durante la sesión: media de {{average}} y pico de {{peak}} latidos por minuto.',
  shadedRounds: 'Los asaltos están sombreados.',
  zoneBasis: 'Las zonas usan un pulso en reposo de {{rest}} y un máximo de {{max}}.',
  assumed: '{{bpm}} (supuesto)',
  round: 'Asalto',
  work: 'Trabajo',
  rest: 'Pausa',
  peak: 'Pico',
  change: 'Bajada',
  roundsKey:
    'El pico está en bpm. La bajada es el cambio del pulso en los primeros {{seconds}} s de descanso.',
  insights: 'Lo más destacado',
  nextSteps: 'Próximos pasos',
  nextDay: 'Lo que viene',
  nextTime: 'La próxima vez',
  insight: {
    first:
      'Tu primera sesión de este tipo, con una carga de {{load}}. Será la marca con la que se comparen las siguientes.',
    againstLast: 'Una carga de {{load}}, frente a {{last}} la última vez.',
    usual: 'Una carga de {{load}} está en tu nivel habitual de {{usual}} para este entrenamiento.',
    heavier: 'Sesión fuerte: una carga de {{load}} supera en un {{change}} tu nivel habitual de {{usual}}.',
    lighter:
      'Sesión ligera: una carga de {{load}} queda un {{change}} por debajo de tu nivel habitual de {{usual}}.',
    feltHarder:
      'Te costó más de lo que indica tu pulso: RPE {{rpe}}, cuando {{bpm}} bpm suelen ir con un {{expected}}.',
    feltEasier:
      'Te costó menos de lo que indica tu pulso: RPE {{rpe}}, cuando {{bpm}} bpm suelen ir con un {{expected}}.',
    hardTime: 'Pasaste {{time}} en las zonas 4 y 5, el {{share}} del tiempo con pulso.',
    weekUp:
      'Tu carga de siete días es de {{week}}, un {{change}} más que los {{previous}} de la semana anterior.',
    weekDown:
      'Tu carga de siete días es de {{week}}, un {{change}} menos que los {{previous}} de la semana anterior.',
    weekSteady: 'Semana estable: carga de {{week}} en siete días, tras {{previous}} la semana anterior.',
    longRests:
      'Trabajo y descanso de {{ratio}} a 1: asaltos de {{work}} y pausas de {{rest}}. En combate es de 2 a 1.',
    matchRests:
      'Trabajo y descanso de {{ratio}} a 1: asaltos de {{work}} y pausas de {{rest}}. En línea con el 2 a 1 del combate.',
    recoveryHeld:
      'Tu pulso bajó {{drop}} bpm en los primeros {{seconds}} s entre asaltos, y así hasta el final.',
    recoveryFaded:
      'La recuperación se frenó: en {{seconds}} s de descanso el pulso bajó {{early}} bpm tras los primeros asaltos y {{late}} tras los últimos.',
    paceEven: 'Ritmo regular: {{first}} en la primera mitad y {{second}} en la segunda.',
    paceRose: 'Terminaste un {{change}} más rápido que al empezar: de {{first}} a {{second}}.',
    paceFaded: 'Tu ritmo cayó un {{change}}: {{first}} en la primera mitad y {{second}} en la segunda.',
    longestRun: 'Tu carrera más larga de este tipo: {{distance}}, por encima de {{previous}}.',
    fastestRun: 'Tu carrera más rápida de esta distancia o más: {{pace}}, antes {{previous}}.',
    mostRounds: 'Tu récord de asaltos en una sesión: {{rounds}}, antes {{previous}}.',
    mostVolume: 'Tu sesión de fuerza con más volumen: {{volume}}, antes {{previous}}.',
    harderThanRated:
      'Tu pulso indica más que un RPE de {{rpe}}: {{time}} en las zonas 4 y 5 la convierten en una sesión dura.',
    shortRests:
      'Asaltos de {{work}} y pausas de {{rest}}: con {{ratio}} a 1, las pausas fueron mucho más cortas que en el 2 a 1 del combate.',
    bestSet: 'Nueva marca en {{exercise}}: {{set}}, antes {{previous}}.',
    neglected: 'Hace tiempo que no marcas: {{items}}.',
  },
  step: {
    sleepAndFuel: 'Llega habiendo dormido y comido bien, y comprueba si el mismo pulso te cuesta menos.',
    holdWeek: 'Mantén la semana en torno a {{week}} antes de subir más.',
    shortenRests: 'Para entrenar a ritmo de combate, acorta las pausas a {{rest}}.',
    breatheInRests: 'Quédate de pie y espira largo entre asaltos. Termina cuando la recuperación se frene.',
    startSlower: 'Sal a {{pace}} y mantén ese ritmo.',
    repeatLift: 'Repite {{set}} en {{exercise}} con buena técnica antes de subir.',
  },
  delete: {
    label: 'Eliminar sesión',
    title: '¿Eliminar esta sesión?',
    message: 'Tu carga y tu recuperación se recalculan sin ella. Tendrás unos segundos para deshacerlo.',
    done: 'Eliminada',
  },
  rate: 'Valorar',
  hardTitle: '{{time}} en Z4–5',
  hardShare: 'La parte de la sesión, pausas incluidas, a intensidad de combate.',
  hardTime: 'Tiempo en Z4–5',
  partPulse: 'Mientras hubo pulso',
  loadFromBoth:
    'La carga es un TRIMP de {{trimp}}, más {{felt}} por el tiempo sin pulso: RPE {{rpe}} × {{minutes}} min ÷ 10.',
  hold: 'Aguante',
  setsKey: '+ se suma a tu propio peso y − es ayuda. El volumen no cuenta el cuerpo.',
  untimedRounds: 'Sin cronometrar: {{rounds}} más.',
  practised: 'Practicado',
  technique: 'Técnica',
  repeats: 'Veces',
  exercises: 'Historial y marcas',
  topSet: 'Mejor serie: {{set}}',
  class: {
    eyebrow: 'Informe de la clase',
    saved: 'Clase guardada',
    part: 'Parte',
    parts: 'Abre o edita una parte',
    partOf: 'Parte de una clase',
    delete: { label: 'Eliminar clase', title: '¿Eliminar todas las partes de esta clase?' },
  },
} satisfies Translation<typeof en>;
