import type { Translation } from '../../translation.types';
import type en from '../en/profile';

export default {
  title: 'Perfil',
  editHint: 'Los cambios valen desde ahora. Las sesiones y los tests guardados conservan sus cifras.',
  sex: 'Sexo',
  birthYear: 'Año de nacimiento',
  weight: 'Peso',
  height: 'Estatura',
  inches: 'Pulgadas',
  legLength: 'Longitud de pierna',
  legHint:
    'De la articulación de la cadera al suelo, de pie y sin calzado. Afina la velocidad y la altura de la patada.',
  legImplausible:
    'Con esta estatura, la pierna debería medir entre {{min}} y {{max}} {{unit}}. Mide de la cadera al suelo.',
  hrMax: 'Pulso máximo',
  hrMaxHint: 'Si lo dejas vacío, se estima por tu edad.',
  hrRest: 'Pulso en reposo',
  hrRestHint: 'Nada más despertar. Si lo dejas vacío, se aprende de tus lecturas de la mañana.',
  language: 'Idioma',
  languageHint: 'Para las pantallas, los avisos de voz, el widget y los informes PDF.',
  languageAndUnits: 'Idioma y unidades',
  units: {
    title: 'Unidades',
    metric: 'Métricas (kg, cm, km)',
    imperial: 'Imperiales (lb, ft, mi)',
    hint: 'Para todos los campos, pantallas y PDF. Las hojas de cálculo siguen en unidades métricas.',
  },
  role: {
    title: 'Uso la app como',
    athlete: 'Atleta',
    coach: 'Entrenador',
    both: 'Ambos',
    hint: 'Para un entrenador, la app se abre en Club.',
    coachBody: 'Para cuando hagas tú un test. Cada atleta tendrá los suyos.',
  },
  step: 'Paso {{step}} de {{steps}}',
  welcome: {
    title: 'Entrena fuerte el día adecuado',
    start: 'Empezar',
    restore: 'Restaurar una copia',
    readiness: {
      title: 'Descubre qué toca hoy',
      detail: 'Registra lo que entrenas y mira tu recuperación y tu carga de un vistazo.',
    },
    test: { title: 'Mide tus patadas', detail: 'La cámara cuenta y cronometra el test 3×45. Sin sensores.' },
    privacy: { title: 'Sin cuenta', detail: 'Todo se queda en este dispositivo. El vídeo nunca se guarda.' },
  },
  body: { title: 'Sobre ti', subtitle: 'Con estos datos se calculan la carga, las calorías y la potencia.' },
  heartRate: {
    title: 'Tu pulso',
    subtitle: 'Define tus zonas de entrenamiento. Deja en blanco lo que no sepas.',
  },
  health: {
    title: 'Datos de salud',
    subtitle: 'El sueño, la VFC y el pulso en reposo afinan tu recuperación.',
    detail:
      'La app lee el sueño, la VFC, el pulso en reposo, el VO₂ máx. y los entrenamientos de otras apps, y escribe tus sesiones. Puedes entrenar y hacer tests sin este acceso.',
    unavailable:
      'Este dispositivo no tiene app de salud. Un registro matinal de diez segundos en Hoy cumple la misma función.',
    connect: 'Conectar datos de salud',
    skip: 'Continuar sin conectar',
  },
} satisfies Translation<typeof en>;
