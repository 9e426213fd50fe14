// Each row is: marker code (null for another test); names in English, German, French and Spanish,
// with alternatives separated by "|"; then each unit with a typical range in it.
// The vocabulary is deliberately separate from the parser's.

// prettier-ignore
export const BLOOD_ANALYTES = [
  ['ESTRADIOL', ['Estradiol|Oestradiol (E2)|17-Beta Oestradiol|Estradiol, Sensitive', 'Östradiol|17-beta-Estradiol (E2)', 'Œstradiol|Estradiol (E2)', 'Estradiol|17 Beta Estradiol'], ['pg/mL', 12.5, 166], ['pmol/L', 45, 854]],
  ['PROLACTIN', ['Prolactin|Serum prolactin level|PRL', 'Prolaktin|Prolaktin basal', 'Prolactine', 'Prolactina|Prolactina (PRL)'], ['ng/mL', 4.8, 23.3], ['mIU/L', 102, 496]],
  ['TESTOSTERONE_TOTAL', ['Testosterone|Testosterone, Total, LC/MS|Total Testosterone', 'Testosteron gesamt|Gesamttestosteron', 'Testostérone totale', 'Testosterona total'], ['ng/dL', 8, 48], ['nmol/L', 0.29, 1.67]],
  ['SHBG', ['SHBG|Sex Hormone Binding Globulin|Sex Horm Binding Glob, Serum', 'SHBG|Sexualhormon-bindendes Globulin', 'SHBG', 'Globulina fijadora de hormonas sexuales (SHBG)'], ['nmol/L', 32.4, 128]],
  ['TSH', ['TSH|Thyroid Stimulating Hormone (TSH)|TSH 3rd Generation|TSH w/Reflex to FT4', 'TSH basal|TSH', 'T.S.H. ultrasensible|TSH 3ème génération', 'Tirotropina (TSH)|Hormona estimulante de la tiroides'], ['mIU/L', 0.27, 4.2], ['µIU/mL', 0.45, 4.5]],
  ['FREE_T4', ['Free T4|T4, Free (Direct)|FT4|Thyroxine (T4), Free', 'fT4|Freies Thyroxin (fT4)', 'T4 libre|T4L', 'Tiroxina libre (T4L)|T4 Libre'], ['ng/dL', 0.82, 1.77], ['pmol/L', 11.5, 22]],
  ['VITAMIN_D', ['Vitamin D, 25-Hydroxy|25(OH) Vitamin D|Vitamin D (25 OH)|25-Hydroxyvitamin D Total', '25-OH-Vitamin D|Vitamin D3 (25-OH)', '25-OH Vitamine D (D2+D3)', 'Vitamina D 25-OH|25-hidroxivitamina D'], ['ng/mL', 30, 100], ['nmol/L', 50, 175]],
  ['VITAMIN_B12', ['Vitamin B12|Vitamin B-12|B12|Cobalamin (Vitamin B12)', 'Vitamin B12|Vitamin B 12', 'Vitamine B12', 'Vitamina B12|Cianocobalamina'], ['pg/mL', 232, 1245], ['pmol/L', 145, 569]],
  ['FOLATE', ['Folate|Folate (Folic Acid), Serum', 'Folsäure', 'Folates sériques|Vitamine B9', 'Ácido fólico'], ['ng/mL', 3.9, null], ['nmol/L', 8.8, 60.8]],
  ['FERRITIN', ['Ferritin|S. Ferritin|Ferritin, Serum', 'Ferritin', 'Ferritine', 'Ferritina sérica|Ferritina'], ['ng/mL', 15, 150], ['µg/L', 13, 150]],
  ['HBA1C', ['HbA1c|Hemoglobin A1c|Glycosylated Haemoglobin (HbA1c)', 'HbA1c', 'Hémoglobine glyquée (HbA1c)', 'Hemoglobina glicosilada A1c'], ['%', 4.8, 5.6], ['mmol/mol', 20, 41]],
  ['GLUCOSE_FASTING', ['Glucose, Fasting|Fasting Blood Sugar|Fasting Plasma Glucose', 'Glukose nüchtern|Nüchternblutzucker', 'Glycémie à jeun', 'Glucosa basal|Glucosa en ayunas'], ['mg/dL', 70, 99], ['mmol/L', 3.9, 5.5]],
  ['INSULIN_FASTING', ['Insulin, Fasting|Fasting Insulin', 'Insulin nüchtern', 'Insuline à jeun', 'Insulina basal'], ['µIU/mL', 2.6, 24.9], ['pmol/L', 18, 173]],
  ['HOMOCYSTEINE', ['Homocysteine|Homocyst(e)ine', 'Homocystein', 'Homocystéine', 'Homocisteína'], ['µmol/L', null, 14.5]],
  ['HS_CRP', ['hs-CRP|C-Reactive Protein, Cardiac|High Sensitivity C-Reactive Protein', 'CRP hochsensitiv', 'CRP ultrasensible', 'Proteína C reactiva ultrasensible'], ['mg/L', null, 2.9]],
  ['AMH', ['AMH|Anti-Müllerian Hormone (AMH)', 'Anti-Müller-Hormon', 'Hormone anti-müllérienne', 'Hormona antimülleriana (AMH)'], ['ng/mL', 0.58, 8.13], ['pmol/L', 4.1, 58]],
  ['FSH', ['FSH|Follicle Stimulating Hormone', 'FSH|Follikelstimulierendes Hormon', 'F.S.H.', 'Hormona folículo estimulante (FSH)'], ['IU/L', 3.5, 12.5], ['mIU/mL', 2.5, 10.2]],
  ['LH', ['LH|Luteinising Hormone (LH)', 'LH|Luteinisierendes Hormon', 'L.H.|Hormone lutéinisante', 'Hormona luteinizante'], ['IU/L', 2.4, 12.6], ['mIU/mL', 1.9, 12.5]],
  ['PROGESTERONE', ['Progesterone|Day 21 Progesterone', 'Progesteron', 'Progestérone', 'Progesterona'], ['ng/mL', 1.8, 23.9], ['nmol/L', 5.8, 75.9]],
  [null, ['Testosterone, Free|Free Testosterone|Bioavailable Testosterone', 'Freies Testosteron', 'Testostérone biodisponible', 'Testosterona libre'], ['ng/dL', 1.1, 14.3]],
  [null, ['17-OH Progesterone|17-Hydroxyprogesterone', '17-OH-Progesteron', '17-hydroxyprogestérone', '17 Hidroxi Progesterona'], ['ng/mL', 0.2, 1.3]],
  [null, ['T4, Total|Thyroxine (T4)', 'Gesamt-T4', 'T4 totale', 'Tiroxina total'], ['µg/dL', 4.5, 12]],
  [null, ['Free T3|Triiodothyronine, Free', 'fT3', 'T3 libre', 'T3 Libre'], ['pmol/L', 3.1, 6.8]],
  [null, ['Vitamin D, 1,25-Dihydroxy|Calcitriol', '1,25-(OH)2-Vitamin D', '1,25-dihydroxyvitamine D', 'Vitamina D 1,25 dihidroxi'], ['pg/mL', 19.9, 79.3]],
  [null, ['Active B12|Vitamin B12 - Active', 'Holotranscobalamin', 'Vitamine B12 active', 'Vitamina B12 activa'], ['pmol/L', 37.5, 188]],
  [null, ['Folate, RBC|Red Cell Folate', 'Folsäure im Erythrozyten', 'Folates érythrocytaires', 'Folato eritrocitario'], ['ng/mL', 280, null]],
  [null, ['Glucose, 2 Hour|Estimated Average Glucose', 'Glukose nach 120 min', 'Glycémie post-prandiale', 'Glucosa postprandial'], ['mg/dL', 70, 139]],
  [null, ['Haemoglobin|Hemoglobin', 'Hämoglobin', 'Hémoglobine', 'Hemoglobina'], ['g/dL', 11.5, 15.5]],
  [null, ['Sodium', 'Natrium', 'Sodium', 'Sodio'], ['mmol/L', 133, 146]],
  [null, ['Total Cholesterol|Triglycerides', 'Cholesterin', 'Cholestérol total', 'Triglicéridos'], ['mg/dL', null, 200]],
  [null, ['Cortisol (9 am)|Thyroglobulin', 'Cortisol', 'Cortisol', 'Cortisol'], ['ng/mL', 62, 194]],
];

// prettier-ignore
export const SEMEN_ANALYTES = [
  ['SEMEN_VOLUME', ['Volume|Semen volume', 'Volumen|Ejakulatvolumen', "Volume|Volume de l'éjaculat", 'Volumen'], ['mL', 1.4, null]],
  ['SPERM_CONCENTRATION', ['Sperm concentration|Sperm Count|Concentration', 'Spermienkonzentration', 'Concentration|Numération', 'Concentración espermática'], ['million/mL', 16, null], ['x10^6/mL', 15, null], ['M/mL', 15, null]],
  ['SPERM_MOTILITY_TOTAL', ['Total motility (PR+NP)|Motility', 'Gesamtmotilität', 'Mobilité totale (a+b+c)', 'Movilidad total'], ['%', 42, null]],
  ['SPERM_MOTILITY_PROGRESSIVE', ['Progressive motility|Progressive (PR)', 'Progressive Motilität', 'Mobilité progressive (a+b)', 'Movilidad progresiva'], ['%', 18, null]],
  ['SPERM_MORPHOLOGY', ['Normal forms|Morphology (Kruger strict)', 'Normalformen', 'Formes typiques', 'Formas normales'], ['%', 4, null]],
  [null, ['Total sperm count|Total sperm number', 'Gesamtspermienzahl', 'Numération totale', 'Recuento total'], ['million', 39, null]],
  [null, ['Non-progressive motility|Immotile', 'Unbeweglich', 'Mobilité non progressive', 'Inmóviles'], ['%', 1, 20]],
  [null, ['Round cell concentration|Leukocytes', 'Rundzellen', 'Cellules rondes', 'Células redondas'], ['million/mL', null, 1.5]],
];
