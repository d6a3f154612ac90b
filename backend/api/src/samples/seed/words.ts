// Everything here is made up. The start of each list is drawn most often.

const list = (text: string): string[] => text.split(/,\s*/)

export const GIVEN_NAMES =
  list(`Maria, James, Anna, José, Mohammed, Sofía, David,
  Priya, Zoë, Lukas, Chloé, Amara, Søren, Mateo, Aylin, Łukasz, Fatima, Noah, Inès,
  Kwame, Björn, Thảo, Elena, Ravi, François, Nadia, Tomás, Grace, Çağla, Oliver,
  Małgorzata, Ibrahim, Renée, Dmitri, Leila, João, Hannah, Jiří, Siobhán, Tariq`)

// Joined in pairs, these give a few common family names and a long tail of rare ones.
export const FAMILY_STARTS =
  list(`Mar, Ander, Gar, Mül, Nov, Oka, Fern, Kowal, Lind,
  Pat, Ros, Dub, Haa, Yıl, Ngu, O'Con, Sch, Bianc, Ivan, Álv, Ström, Wój, Ben, Cast,
  Del, Eri, Gold, Hof, Jan, Kar, Lef, Mend, Pet, Quin, Rah, Sant, Tor, Vas, Whit, Zie`)

export const FAMILY_ENDS =
  list(`son, tin, cía, ler, ák, for, ández, ski, berg, el,
  si, ois, nen, maz, yễn, nor, midt, hi, ov, arez, quist, cik, ton, illo, gado, sen,
  man, ić, èvre, oza, escu, lan, os, res, aker, ding, ini, poulos, wood, ard`)

export const CJK_FAMILY_NAMES = list(
  `王, 李, 张, 田中, 佐藤, 陈, 鈴木, 刘, 高橋, 山本, 김, 박`
)

export const CJK_GIVEN_NAMES = list(
  `伟, 芳, 太郎, 秀英, 美咲, 明, 健一, さくら, 静, 翔太, 민준, 서연`
)

export const CITIES =
  list(`London, New York, Berlin, São Paulo, 東京, Zürich, Lagos,
  Mumbai, Kraków, 北京, Montréal, Madrid, İstanbul, Toronto, Nairobi, 서울, Malmö,
  Sydney, Bogotá, Lisbon, Austin, Hà Nội, Dublin, Cairo, Lyon, Oslo, Reykjavík`)

export const TIME_ZONES = list(`Europe/London, America/New_York, Europe/Berlin,
  Asia/Tokyo, America/Sao_Paulo, Asia/Kolkata, Africa/Lagos, Australia/Sydney`)

export const ROLES =
  list(`Software engineer, Product manager, Designer, Student,
  Data analyst, Teacher, Researcher, Marketing lead, Accountant, Nurse, Recruiter,
  Founder, Lawyer, Translator, Architect, Journalist, ソフトウェアエンジニア, 产品经理`)

export const SKILLS =
  list(`python, career advice, public speaking, excel, javascript,
  product design, sql, interviewing, writing, leadership, machine learning, react,
  negotiation, statistics, marketing, c++, user research, fundraising, español,
  résumé review, accounting, c#, node.js, photography, 日本語, hiring, rust, sales,
  contract law, kubernetes, 数据分析, grant writing, français, video editing, tax,
  typography, parenting, guitar, woodworking, sign language, beekeeping`)

export const GROUP_NAMES =
  list(`Harbor, Northwind, Alder, Lumière, Kestrel, Meridian,
  Juniper, 青葉, Tidewater, Cobalt, Fjällbo, Saffron`)

export const THANKS = [
  "Thank you for making the time.",
  "You saw in ten minutes what I had missed for a week.",
  "I left with three clear next steps, and the first has already paid off.",
  "Patient, frank and kind: I could not have asked for better advice.",
  "Merci, ça m'a vraiment aidé à y voir plus clair.",
  "丁寧に教えていただき、ありがとうございました。",
]

export const CHAT_LINES = [
  "Hello! Could you spare half an hour to look at something with me?",
  "Gladly. Send me what you have so far, and I'll read it beforehand.",
  "Does the morning or the afternoon suit you better?",
  "I tried what you suggested, and now I have one more question.",
  "Perfect, see you then 🙂",
]
