"""The words that timetables use for prayers, columns, months and weekdays."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from functools import cache

from babel import Locale

from saff.core.enums import Prayer

_APOSTROPHES = re.compile(r"['`´‘’ʻʼʾʿـ]")
_LETTER_VARIANTS = str.maketrans("ıكيىہةھ", "iکییههه")
_ARABIC_ARTICLE = re.compile(r"^ال(?=..)")


def normalize_text(text: str) -> str:
    """Return `text` in lower case with ASCII digits, without marks or apostrophes."""
    if not text.isascii():
        text = "".join(
            str(unicodedata.decimal(character, character))
            for character in unicodedata.normalize("NFKD", _APOSTROPHES.sub("", text))
            if unicodedata.category(character) not in ("Mn", "Mc", "Cf")
        )
    return _APOSTROPHES.sub("", text).casefold().translate(_LETTER_VARIANTS).strip()


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`, without numbers or the Arabic article."""
    words = re.findall(r"[^\W\d_]+", normalize_text(text))
    return [_ARABIC_ARTICLE.sub("", word) for word in words]


def _create_word_set(text: str) -> frozenset[str]:
    return frozenset(split_words(text))


PRAYER_WORDS = {
    Prayer.FAJR: _create_word_set(
        "fajr fajar fajir fajer fadjr fadschr fazr fazar fojor fejr subh sobh subuh shubuh soubh "
        "sabah sabahu zora subax asuba morgen morgengebet الفجر الصبح ফজর фаджр"
    ),
    Prayer.DHUHR: _create_word_set(
        "dhuhr duhr dhur duhur dhuhur dhuhar duhar dhohr dohr dhor dhouhr douhr zuhr zuhur zuhar "
        "zuher zohr zohar zohor zoher zhuhr zhur dzuhur thuhr thuhur luhar öğle dreka podne "
        "mittag mittagsgebet "
        "الظهر ظہر যোহর জোহর зухр"
    ),
    Prayer.ASR: _create_word_set(
        "asr asar aser asir assr ashar asor ikindi ikindia ikindija casar "
        "nachmittag nachmittagsgebet العصر আসর আছর аср"
    ),
    Prayer.MAGHRIB: _create_word_set(
        "maghrib magrib maghreb magreb maghirb magharib mughrib akşam akshami abend abendgebet "
        "المغرب মাগরিব магриб"
    ),
    Prayer.ISHA: _create_word_set(
        "isha ishaa ishah esha eshaa icha ichaa ischa isya isyak yatsı jacia jacija cisha "
        "nacht nachtgebet العشاء عشا এশা ইশা иша"
    ),
    Prayer.JUMUAH: _create_word_set(
        "jumuah jumua jumah jummah jumma juma jumaa jumaah jumuaa jummuah joumoua joumouaa "
        "djoumoua jumaat jumat cuma friday freitagsgebet الجمعة জুমা জুমআ джума"
    ),
}
# Stands for the start of Fajr or Maghrib in a timetable that does not name that prayer.
SUBSTITUTE_WORDS = {
    Prayer.FAJR: _create_word_set("imsak"),
    Prayer.MAGHRIB: _create_word_set("iftar iftari iftaar sunset berbuka الإفطار افطاری"),
}
CONGREGATION_WORDS = _create_word_set(
    "j jam jamah jamaah jamat jamaat jamaa jama jammat jamath jamaath jemaah berjamaah cemaat "
    "iqamah iqama iqaamah iqamat iqamaat iqomah ikama ikamah aiqama iq kamet congregation "
    "congregational الإقامة اقامت الجماعة جماعت জামাত ইকামত икамат"
)
# Marks a congregation only in a column of its own, as in "Fajr, Salah".
BARE_CONGREGATION_WORDS = _create_word_set("salah salat salaah prayer namaz")
START_WORDS = _create_word_set(
    "begins begin beginning beginnings start starts starting adhan adhaan athan azan azaan adzan "
    "ezan début beginn mithl khutbah khutba الأذان"
)
VOLUNTARY_PRAYER_WORDS = _create_word_set(
    "tahajjud qiyam taraweeh tarawih taravih teravih terawih eid التراويح"
)
OTHER_TIME_WORDS = VOLUNTARY_PRAYER_WORDS | _create_word_set(
    "sunrise shuruq shuruk shurooq shourouk chourouk shoroeq syuruk terbit güneş sonnenaufgang "
    "ishraq duha dhuha zawal zawwal zawaal sehri suhoor suhur sahur end ends midnight الشروق طلوع"
)
TITLE_WORDS = BARE_CONGREGATION_WORDS | _create_word_set(
    "time times timing timings timetable schedule for أوقات مواقيت"
)
DATE_WORDS = _create_word_set(
    "date dates datum dato data fecha tarih tarikh tanggal gregorian التاريخ তারিখ дата"
)
RANGE_END_WORDS = _create_word_set("to end until till through au fin bis إلى")
DAY_WORDS = _create_word_set("day days jour tag dag dia giorno gün hari dita dan اليوم دن день")
WEEKEND_WORDS = _create_word_set("weekend weekends wochenende")
MONTH_WORDS = _create_word_set("month mois monat maand månad mes mese ay bulan الشهر مہینہ месяц")
YEAR_WORDS = _create_word_set("year année jahr jaar år año yıl tahun السنة سال год")
RAMADAN_WORDS = _create_word_set("ramadan ramadhan ramazan ramzan ram roza رمضان")
OTHER_HIJRI_MONTH_WORDS = _create_word_set(
    "muharram safar rabi rabiul jumada jamadi rajab rejab rej shaban shabaan shawwal syawal dhul "
    "dhu zul hijjah محرم صفر ربيع جمادى رجب شعبان شوال ذو"
)
HIJRI_ADJECTIVES = _create_word_set(
    "hijri hijra hijrah hijriah hijriyah hijridate hégire hicri islamic ah الهجري هجرية"
)
HIJRI_WORDS = RAMADAN_WORDS | OTHER_HIJRI_MONTH_WORDS | HIJRI_ADJECTIVES

# In a weekday name that two languages share, the earlier language wins.
_CALENDAR_LOCALES = (
    *("en", "en_GB", "ar", "ar_DZ", "ar_MA", "ar_SY", "ur", "bn", "fr", "de", "nl", "es", "it"),
    *("pt", "sv", "da", "nb", "tr", "id", "ms", "sq", "bs", "ru", "so", "sw"),
)


def _list_calendar_names(attribute: str) -> Iterable[tuple[str, int]]:
    for identifier in _CALENDAR_LOCALES:
        names = getattr(Locale.parse(identifier), attribute)
        for context in ("format", "stand-alone"):
            for width in ("wide", "abbreviated"):
                for number, name in names[context][width].items():
                    yield " ".join(split_words(name)), number


@cache
def load_month_numbers() -> dict[str, int]:
    """Map each normalized month name to 1-12, omitting names on which languages disagree."""
    numbers: defaultdict[str, set[int]] = defaultdict(set)
    for name, number in _list_calendar_names("months"):
        numbers[name].add(number)
    return {name: min(values) for name, values in numbers.items() if name and len(values) == 1}


@cache
def load_weekday_numbers() -> dict[str, int]:
    """Map each normalized weekday name to its `date.weekday()` number."""
    numbers = {"tues": 1, "weds": 2, "thur": 3, "thurs": 3}
    for name, number in _list_calendar_names("days"):
        numbers.setdefault(name, number)
    return numbers
