/**
 * Headings by meaning, in English, Roman Urdu and Urdu, separated by commas. Case, punctuation,
 * word order and FILLER_WORDS do not matter. A meaning is a field of fields.js, or a vague one,
 * such as price or date, that guessColumns resolves from the other columns.
 */
export const PHRASES_BY_MEANING = {
  khataNumber: `khata, khaata, khatta, kata, account, acc, acct, ac, a/c, ledger, folio, file, case,
    account id, account code, کھاتہ, کھاتا, اکاؤنٹ`,
  name: `name, naam, nam, customer, cust, client, party, buyer, purchaser, full name, account name,
    account title, account holder, gahak, grahak, kharidar, khareedar, نام, گاہک, خریدار, کسٹمر`,
  fatherName: `father, father name, f name, s/o, d/o, w/o, s/o d/o w/o, s/d/w/o, son of, husband,
    husband name, father husband, father husband name, guardian, walid, walid naam, walid name,
    wald, waldiyat, waldiat, walad, ولدیت, ولد, والد, والد نام`,
  cnic: `cnic, nic, id card, identity card, national id, shanakhti card, shanakhti, shinakhti card,
    شناختی کارڈ, قومی شناختی کارڈ, شناختی`,
  mobile: `mobile, mob, mbl, cell, cell phone, mobile phone, phone, fone, ph, tel, telephone,
    contact, whatsapp, rabta, raabta, موبائل, فون, موبائل فون, رابطہ`,
  altPhone: `alternate phone, alternate mobile, alternate contact, alternate, alt phone, alt mobile,
    other phone, other contact, home phone, landline, ptcl, متبادل, متبادل فون`,
  address: `address, addr, add, adress, home address, residence, pata, patta, ghar pata, پتہ, پتا,
    ایڈریس, رہائش, سکونت`,
  occupation: 'occupation, job, profession, pesha, پیشہ',
  area: `area, route, zone, beat, locality, village, ilaqa, ilaka, elaqa, alaqa, mohalla, muhalla,
    gaon, علاقہ, محلہ, گاؤں, ایریا`,
  agentName: `agent, recovery agent, recovery officer, recovery man, recovery by, collector,
    collected by, assigned to, assigned, assigned member, numainda, ایجنٹ, نمائندہ, ریکوری افسر,
    ریکوری ایجنٹ, ریکوری مین, وصول کنندہ`,
  salesman: 'salesman, staff, officer, سیلز مین',
  productName: `product, item, items, goods, model, article, description, particulars, item detail,
    item description, mobile model, phone model, handset, bike, cheez, saman, samaan, maal,
    make model, brand model, tafseel saman, تفصیل اشیاء, تفصیل سامان, تفصیل مال, آئٹم, چیز,
    سامان, مال, اشیاء, ماڈل, پروڈکٹ`,
  brand: 'brand, make, detail, details, tafseel, تفصیل',
  category: 'category, cat, type, product type, item type, qisam, qism, قسم, کیٹیگری',
  serial: 'imei, serial imei, serial or imei, product serial, item serial, آئی ایم ای آئی',
  serialNumber: 'serial, s/n, سیریل',
  engineNumber: 'engine, eng, انجن',
  chassisNumber: 'chassis, chasis, frame, چیسس, چیسز',
  registrationNumber: 'registration, reg, plate, رجسٹریشن',
  saleDate: `sale date, sales date, sale dt, sold on, date sold, selling date, purchase date,
    delivery date, booking date, issue date, invoice date, agreement date, d.o.s, d.o.p,
    tareekh farokht, tarikh farokht, tareekh kharid, تاریخ فروخت, تاریخ خرید, تاریخ خریداری`,
  date: 'date, dated, dt, tareekh, tarikh, tarekh, tareek, تاریخ',
  startDate: 'start, start date, starting date, تاریخ آغاز',
  firstDueDate: `first due, first due date, first installment, first installment date,
    first installment due, first inst, first inst date, first qist, first qist date,
    first qist tareekh, first qist tarikh, first payment date, installment start date, qist start,
    پہلی قسط, پہلی قسط تاریخ`,
  dueDate: 'due date, installment date, qist date, qist tareekh, قسط تاریخ',
  dueDay: 'due day, installment day, qist day, day of month',
  status: 'status, account status, halat, حالت, اسٹیٹس',
  remarks: 'remarks, remark, note, notes, comments, kaifiyat, کیفیت, ریمارکس',
  cashPrice: `cash price, cash rate, cash value, naqad qeemat, naqd qeemat, naqad qimat, نقد قیمت`,
  markupAmount: 'markup in rupees, markup amount, profit amount',
  markupPct: 'markup, markup pct, markup percent, markup rate, profit, munafa, منافع',
  totalPayable: `total, tot, total price, total payable, total value, total bill, grand total,
    installment price, installment rate, qist price, qist rate, credit price, lease price, deal,
    deal price, kul, kul qeemat, kul qimat, kul keemat, total qeemat, کل, کل قیمت, ٹوٹل, ٹوٹل قیمت`,
  salePrice: 'sale price, selling price, sale amount, sale value, sale rate, قیمت فروخت',
  price: `price, item price, product price, rate, value, qeemat, qimat, keemat, kimat, قیمت, مالیت,
    ریٹ`,
  amount: 'amount, amount rs, amount pkr, amt, raqam, رقم',
  advance: `advance, adv, advance paid, advance payment, advance received, down payment, down, d/p,
    d payment, deposit, peshgi, paishgi, bayana, biyana, ایڈوانس, پیشگی, بیعانہ`,
  months: `months, month, mths, mnths, duration, duration months, tenure, tenure months, period,
    period months, term, term months, plan, plan months, total months, installments,
    no of installments, no of installment, no of inst, no of qist, total installments, total inst,
    total qist, total qistain, kul qistain, qistain, qisten, qistein, aqsat, iqsat, tadad aqsat,
    muddat, mudat, mahine, maheene, mahinay, maheenay, mah, مدت, ماہ, مہینے, اقساط, قسطیں,
    installment months, تعداد اقساط, کل اقساط, قسطوں تعداد`,
  installmentAmount: `installment, inst, instl, monthly, monthly installment, monthly inst,
    monthly qist, monthly payment, per month, installment per month, p/m, emi, qist, mahana,
    mahana qist, mahwar qist, mahwari qist, installment month, qist month, qist per month,
    قسط, ماہانہ, ماہانہ قسط, ماہوار قسط`,
  paidAmount: `paid, paid so far, paid to date, already paid, total paid, received, total received,
    recd, rcvd, recovered, collected, wasool, wasooli, wusool, wasool shuda, kul wasooli, jama,
    ada shuda, وصول, وصولی, وصول شدہ, کل وصولی, ادا شدہ, جمع`,
  balance: `balance, bal, balance due, current balance, net balance, total balance, closing balance,
    remaining, rem, remaining balance, rem bal, outstanding, outstanding balance, o/s, receivable,
    baqaya, bakaya, baqaia, baqiya, baqayajat, baqi, baaqi, baki, kul baqaya, بقایا, بقایہ, بقیہ,
    باقی, بقایا جات, کل بقایا, بیلنس`,
  paidCount: `installments paid, installment paid, installments received, months paid,
    wasool qistain, ada shuda qistain, ادا شدہ اقساط, وصول شدہ اقساط`,
  // "Baqaya qistain" and "Pending installments" are left out: they may count only the overdue ones.
  remainingCount: `installments left, installments remaining, months left, months remaining,
    baqi qistain, باقی اقساط`,
  relation: 'relation, relationship, rishta, رشتہ, تعلق',
};

/** Headings that would take another's meaning if their filler words were dropped. */
export const UNUSED_PHRASES = `installment no, installment number, inst no, qist no, qist number,
  month no, قسط نمبر`;

export const CUSTOMER_WORDS = `customer, cust, client, party, buyer, gahak, grahak, kharidar,
  khareedar, گاہک, خریدار, کسٹمر`;

export const FILLER_WORDS = `no, num, nbr, number, nos, rs, pkr, rupees, amount, amt, raqam, rakam,
  of, in, the, ka, ki, ke, dd, mm, yy, yyyy, نمبر, رقم, روپے, کا, کی, کے, ${CUSTOMER_WORDS}`;

export const NAME_WORDS = 'name, naam, نام';

export const GUARANTOR_WORDS = `guarantor, guarantors, guaranter, gurantor, garantor, granter,
  grantor, guarantee, guar, gtr, g, surety, reference, zamin, zaamin, zamanti, zamanati, ضامن,
  ضمانتی`;

/** Spellings that are folded into one before a heading is looked up. */
export const SPELLINGS_BY_WORD = {
  installment: 'instalment, instalmnt, installmnt, inst, instl, instt',
  installments: 'instalments',
  advance: 'adv, advnce',
  balance: 'bal, blnc, balnce, balence',
  payment: 'pmt, pymt',
  received: 'recd, rcvd, recvd, recieved',
  remaining: 'rem, remain',
  total: 'tot, ttl',
  qist: 'kist, qisth, qest',
  1: 'first, 1st, pehli, pehla, pahli, پہلی, پہلا, اول',
  2: 'second, 2nd, ii, dusra, doosra, دوسرا, دوم',
};

export const TOTAL_WORDS = `total, totals, subtotal, grandtotal, sum, kul, meezan, mizan, jumla,
  forward, کل, میزان, ٹوٹل, جملہ, مجموعہ`;

export const SECTION_WORDS = `agent, recovery, collector, salesman, officer, area, route, zone,
  ilaqa, ایجنٹ, ریکوری, علاقہ, نمائندہ`;

/** In a status or a remark, these suggest that nothing is owed any more. */
export const CLOSED_WORDS = `closed, close, clear, cleared, complete, completed, settled, cancelled,
  canceled, cancel, returned, return, repossessed, wapas, wapis, khatam, maaf, واپس, ختم, معاف,
  منسوخ, کلیئر`;

export const WORDS_BY_CATEGORY = {
  mobile: 'mobile, mobiles, phone, phones, smartphone, cell, موبائل',
  electronics: 'electronics, electronic, led, lcd, tv, laptop, الیکٹرانکس',
  furniture: 'furniture, فرنیچر',
  appliance: 'appliance, appliances, fridge, refrigerator, ac, washing, فریج',
  motorcycle: 'motorcycle, motorcycles, motorbike, motor, bike, bikes, موٹرسائیکل, موٹر, بائیک',
};
