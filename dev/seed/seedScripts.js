import { joinSlides } from '../../functions/domain/scripts/splitSlides.js';

const SCRIPTS = [
  {
    title: ['Lisbon office: board update', 'Oficina de Lisboa: informe al consejo'],
    slides: [
      [
        '# Opening in Lisbon\n\n## Board update\n\nGood morning. In the next few minutes I will explain why we want a second office, what it costs, and what we need from you today.',
        '# Abrimos en Lisboa\n\n## Informe al consejo\n\nBuenos días. En los próximos minutos os contaré por qué queremos una segunda oficina, cuánto cuesta y qué necesitamos hoy de vosotros.',
      ],
      [
        '# Why Lisbon\n\n- 40% lower rent\n- Two hours from every client\n- Room for 30 people\n\nWe compared four cities on cost, travel and hiring. Lisbon came first on two of the three, and the rent alone pays for the move within eighteen months of opening the doors.',
        '# Por qué Lisboa\n\n- Alquiler un 40 % más bajo\n- A dos horas de cada cliente\n- Espacio para 30 personas\n\nComparamos cuatro ciudades por coste, viajes y contratación. Lisboa ganó en dos de los tres criterios, y solo con el alquiler amortizamos el traslado en dieciocho meses.',
      ],
      [
        '# The budget\n\n| Item | First year |\n| --- | --- |\n| Rent | €54,000 |\n| Fit-out | €38,000 |\n| Travel | €12,000 |\n\nThe lease runs for five years, with a break clause after year three. The fit-out is a one-off cost.',
        '# El presupuesto\n\n| Partida | Primer año |\n| --- | --- |\n| Alquiler | 54.000 € |\n| Reforma | 38.000 € |\n| Viajes | 12.000 € |\n\nEl contrato es de cinco años, con una cláusula de salida a partir del tercero. La reforma se paga una sola vez.',
      ],
      [
        '# Today’s decision\n\n> Approve the lease, so that we open in June.\n\nThank you. I am happy to take your questions.',
        '# La decisión de hoy\n\n> Aprobar el contrato para abrir en junio.\n\nGracias. Quedo a vuestra disposición para las preguntas.',
      ],
    ],
  },
  {
    title: ['Welcome for new colleagues', 'Bienvenida a las nuevas incorporaciones'],
    slides: [
      [
        '# Welcome\n\nWe are glad that you are here. Today is about people, and the tools can wait until tomorrow.',
        '# Bienvenida\n\nNos alegra teneros aquí. Hoy toca conocer al equipo; las herramientas pueden esperar a mañana.',
      ],
      [
        '# Your first week\n\n1. Meet your team\n2. Join a client call\n3. Ship something small\n\nNobody expects more than that by Friday.',
        '# Tu primera semana\n\n1. Conoce a tu equipo\n2. Asiste a una llamada con un cliente\n3. Entrega algo pequeño\n\nNadie espera más que eso antes del viernes.',
      ],
    ],
  },
];

export function seedScripts({ addDocument, localize }) {
  for (const { title, slides } of SCRIPTS) {
    const bodyMd = joinSlides(slides.map((sources) => localize(...sources)));
    addDocument('scripts', { title: localize(...title), bodyMd });
  }
}
