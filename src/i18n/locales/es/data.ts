import type { Translation } from '../../translation.types';
import type en from '../en/data';

export default {
  title: 'Tus datos',
  subtitle:
    'Sin cuenta ni servidor: todo se queda en este dispositivo. Si lo pierdes, solo se salva lo que esté en una copia de seguridad.',
  kind: {
    sessions: 'Sesiones',
    tests: 'Tests guardados',
    athletes: 'Atletas del Club',
    checkIns: 'Registros matinales',
    healthDays: 'Días con datos de salud',
    importedWorkouts: 'Entrenamientos de otras apps',
  },
  stored: {
    title: 'En este dispositivo',
    about:
      '{{size}} MB en total, con tu perfil, las muestras de pulso y las rutas. El vídeo nunca se guarda.',
    evictable: 'Este navegador puede borrar sus datos si queda poco espacio. Haz copias a menudo.',
  },
  backup: {
    title: 'Copia de seguridad',
    never: 'Aún no hay ninguna copia',
    last: 'Última copia: {{day}}',
    about: 'Un solo archivo con todo tu entrenamiento. Tú eliges dónde guardarlo.',
    exposed_one: 'Hay {{count}} sesión o test sin copia de seguridad.',
    exposed_other: 'Hay {{count}} sesiones y tests sin copia de seguridad.',
    start: 'Hacer una copia ahora',
    working: 'Creando la copia',
    failed: 'No se hizo la copia',
    ask: {
      title: '¿Guardaste el archivo?',
      message:
        'Guarda {{name}} fuera de este dispositivo. No está cifrado: quien lo tenga puede leer tus datos de salud, tus rutas y tus atletas.',
      yes: 'Sí, está guardado',
      no: 'Todavía no',
    },
  },
  reminder: { open: 'Hacer copia', later: 'Más tarde' },
  restore: {
    title: 'Restaurar una copia',
    subtitle: 'Añade lo que falta en este dispositivo. No cambia nada de lo que ya hay y no incluye Premium.',
    find: {
      title: 'Busca tu copia de seguridad',
      message: 'Su nombre empieza por «taekwondo-backup». Verás qué contiene antes de restaurar nada.',
    },
    choose: 'Elegir un archivo',
    chooseAnother: 'Elegir otro archivo',
    checking: 'Comprobando el archivo',
    madeOn: 'Copia del {{day}}',
    span: 'Entrenamiento del {{from}} al {{to}}.',
    start: 'Restaurar esta copia',
    working: 'Restaurando',
    failed: 'No se restauró nada',
    done: 'Copia restaurada',
    allHere: 'Todo lo que hay en el archivo está ya en este dispositivo.',
    nothingNew: 'Todo lo que hay en el archivo ya estaba aquí, así que nada cambió.',
    added: 'Añadido',
  },
  refusal: {
    tooLarge: 'El archivo supera el límite de {{limit}} MB. Comprueba que elegiste la copia de seguridad.',
    empty: 'El archivo está vacío. Vuelve a copiarlo o descargarlo.',
    notBackup: 'No es una copia de esta app. Elige el archivo «taekwondo-backup», guardado como texto UTF-8.',
    cutOff: 'El archivo está incompleto. Vuelve a copiarlo o descargarlo.',
    brokenText: 'El archivo se editó o se dañó y ya no es JSON válido. Usa una copia intacta.',
    newer: 'Esta copia se hizo con una versión más reciente. Actualiza la app y vuelve a intentarlo.',
    badRecord: 'La entrada {{place}} falta, está repetida o no es válida. Usa una copia intacta.',
  },
  failure: {
    diskFull: 'No queda espacio en el dispositivo. Libera un poco y vuelve a intentarlo.',
    other: 'Comprueba que el dispositivo tiene espacio libre y vuelve a intentarlo. ({{cause}})',
  },
  csv: {
    title: 'Hojas de cálculo',
    sessions: { title: 'Exportar sesiones', detail: 'CSV con esfuerzo, carga, zonas y notas' },
    days: { title: 'Exportar métricas diarias', detail: 'CSV con recuperación, sueño, VFC y carga' },
    tests: { title: 'Exportar tests', detail: 'CSV con cada serie, tuya y del Club' },
    failed: 'No se exportó nada',
  },
  deleteAll: {
    start: 'Borrar todos los datos',
    title: '¿Borrar todos los datos?',
    message:
      'Tu perfil, sesiones, tests, atletas y ajustes se borran de este dispositivo para siempre. Los archivos que compartiste y los entrenamientos de tu app de salud se quedan donde están.',
    confirm: 'Borrarlo todo',
    failed: 'No se borró todo',
  },
  fault: {
    damaged: {
      title: 'No se pueden leer tus datos',
      message: 'La base de datos de este dispositivo está dañada. Restaura tu última copia para continuar.',
    },
    newer: {
      title: 'Esta app está desactualizada',
      message:
        'Una versión más reciente guardó tus datos. Actualiza la app para abrirlos o restaura una copia de esta versión.',
    },
    otherTab: {
      title: 'Abierta en otra pestaña',
      message: 'Tus datos solo pueden estar abiertos en una pestaña. Cierra la otra y seguirás en esta.',
    },
    unavailable: {
      title: 'El almacenamiento no está disponible',
      message:
        'No se cambió nada. Comprueba que el dispositivo tiene espacio libre. En un navegador, usa una ventana que no sea privada.',
    },
    kept: 'La base de datos anterior nunca se sobrescribe. Sigue en este dispositivo hasta que elijas Borrar todos los datos.',
    startEmpty: {
      start: 'Empezar sin mis datos',
      title: '¿Empezar sin tus datos?',
      message:
        'La app se abre vacía y deja de usar la base de datos anterior. Podrás restaurar una copia más tarde.',
      confirm: 'Empezar de cero',
    },
  },
  demo: { label: 'Demo: atleta de ejemplo, sensores simulados', reset: 'Reiniciar' },
} satisfies Translation<typeof en>;
