"""Fictional mosques and worshippers."""

from dataclasses import dataclass
from datetime import time

from saff.core.mosques import MosqueProfile


@dataclass(frozen=True)
class SampleMosque:
    name: str
    area: str
    address_text: str
    lat: float
    lng: float
    timezone: str = "Europe/London"
    jumuah_times: tuple[time, time] = (time(13, 30), time(14, 15))
    # The typical number of reservations in a session.
    party_count: int = 3

    def build_profile(self) -> MosqueProfile:
        return MosqueProfile(
            self.name,
            self.area,
            self.address_text,
            self.lat,
            self.lng,
            self.timezone,
            max_spots_per_booking=5,
            check_in_radius_m=300,
            hijri_offset_days=0,
        )


# The mosque of the admin and volunteer logins.
HOME_MOSQUE = SampleMosque(
    "Masjid an-Noor", "Small Heath", "12 Orchard Road, Small Heath", 52.47, -1.856, party_count=18
)
# Has a midnight prayer, so that its table has a passed row at any hour.
NIGHT_PRAYER_MOSQUE = SampleMosque(
    "Masjid as-Salam",
    "Sparkhill",
    "86 Linden Street, Sparkhill",
    52.4485,
    -1.8665,
    jumuah_times=(time(13, 0), time(14, 0)),
)
OTHER_MOSQUES = (
    NIGHT_PRAYER_MOSQUE,
    SampleMosque(
        "Riverside Islamic Centre",
        "Digbeth",
        "4 Canal Wharf, Digbeth",
        52.4752,
        -1.8772,
        jumuah_times=(time(13, 15), time(14, 0)),
    ),
    SampleMosque("Park Road Mosque", "Moseley", "210 Park Road, Moseley", 52.4501, -1.8893),
    SampleMosque("Dar al-Huda", "Aston", "31 Foundry Lane, Aston", 52.5021, -1.8841),
    SampleMosque("مسجد الرحمة", "Balsall Heath", "57 Willow Road, Balsall Heath", 52.4585, -1.8869),
    SampleMosque(
        "The Greater Birmingham Muslim Community, Education and Welfare Trust Mosque",
        "Handsworth Wood and Birchfield",
        "The Old Assembly Rooms, 148–152 Upper Chestnut Avenue, Handsworth Wood",
        52.5196,
        -1.9268,
    ),
    SampleMosque(
        "Şehir Moschee", "Neukölln", "Lindenweg 18, 12049 Berlin", 52.48, 13.425, "Europe/Berlin"
    ),
    SampleMosque(
        "Mosquée de la Paix", "Wazemmes", "9 rue des Tilleuls, Lille", 50.626, 3.05, "Europe/Paris"
    ),
)
PENDING_MOSQUE = SampleMosque(
    "Masjid al-Falah", "Bordesley Green", "73 Meadow Street, Bordesley Green", 52.4789, -1.8432
)

WORSHIPPER_NAMES = (
    "Abdullah Rahman",
    "Adam Whitfield",
    "Aisha Khan",
    "Amina Diallo",
    "Anas Al-Masri",
    "Dawud Campbell",
    "Emre Yılmaz",
    "Faisal Mahmood",
    "Fatima Zahra Benali",
    "Hafsa Begum",
    "Hamza Iqbal",
    "Hassan Warsame",
    "Ibrahim Sesay",
    "Idris Bello",
    "Khadija Noor",
    "Layla Haddad",
    "Mohammed Abdur-Rahman Chowdhury",
    "Musa Jallow",
    "Nadia Karimi",
    "Nur Aini",
    "Omar Farooq",
    "Ruqayyah Patel",
    "Safiya Abdi",
    "Sumayyah Akhtar",
    "Tariq Aziz",
    "Yahya Mirza",
    "Yusuf Ali",
    "Zainab Malik",
    "خالد الحسن",
    "سلمى عبد الله",
)
# Party sizes, each with its attendee note.
PARTIES = (
    (1, ""),
    (1, ""),
    (2, ""),
    (2, "With my father, who needs a chair"),
    (3, "Two children"),
    (4, ""),
    (5, "Whole family"),
)
