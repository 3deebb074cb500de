// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.

export const LIMITS = {
  "DoorCheckIn": {
    "code": {
      "maxLength": 64,
      "minLength": 1
    }
  },
  "ImportedSession": {
    "capacity": {
      "maximum": 5000,
      "minimum": 1
    }
  },
  "MosqueCreate": {
    "name": {
      "maxLength": 80,
      "minLength": 2
    },
    "area": {
      "maxLength": 80
    },
    "addressText": {
      "maxLength": 200
    },
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    },
    "timezone": {
      "maxLength": 64,
      "minLength": 1
    },
    "maxSpotsPerBooking": {
      "maximum": 20,
      "minimum": 1
    },
    "checkInRadiusM": {
      "maximum": 5000,
      "minimum": 10
    },
    "hijriOffsetDays": {
      "maximum": 2,
      "minimum": -2
    }
  },
  "MosqueRejection": {
    "reason": {
      "maxLength": 300,
      "minLength": 1
    }
  },
  "MosqueUpdate": {
    "name": {
      "maxLength": 80,
      "minLength": 2
    },
    "area": {
      "maxLength": 80
    },
    "addressText": {
      "maxLength": 200
    },
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    },
    "timezone": {
      "maxLength": 64,
      "minLength": 1
    },
    "maxSpotsPerBooking": {
      "maximum": 20,
      "minimum": 1
    },
    "checkInRadiusM": {
      "maximum": 5000,
      "minimum": 10
    },
    "hijriOffsetDays": {
      "maximum": 2,
      "minimum": -2
    }
  },
  "ReservationCheckIn": {
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    },
    "code": {
      "maxLength": 64,
      "minLength": 1
    }
  },
  "ReservationCreate": {
    "spots": {
      "maximum": 20,
      "minimum": 1
    },
    "attendeeNote": {
      "maxLength": 120
    }
  },
  "ReservationUpdate": {
    "spots": {
      "maximum": 20,
      "minimum": 1
    },
    "attendeeNote": {
      "maxLength": 120
    }
  },
  "SessionCreate": {
    "capacity": {
      "maximum": 5000,
      "minimum": 1
    },
    "note": {
      "maxLength": 120
    }
  },
  "SessionRepeat": {
    "capacity": {
      "maximum": 5000,
      "minimum": 1
    },
    "note": {
      "maxLength": 120
    }
  },
  "SessionUpdate": {
    "capacity": {
      "maximum": 5000,
      "minimum": 1
    },
    "note": {
      "maxLength": 120
    }
  },
  "SignInCodeRequest": {
    "email": {
      "maxLength": 254,
      "minLength": 1
    }
  },
  "SignInRequest": {
    "email": {
      "maxLength": 254,
      "minLength": 1
    },
    "code": {
      "maxLength": 32,
      "minLength": 1
    }
  },
  "StaffAssignment": {
    "email": {
      "maxLength": 254,
      "minLength": 1
    }
  },
  "TimetablePreviewForm": {
    "year": {
      "maximum": 2099,
      "minimum": 2000
    },
    "month": {
      "maximum": 12,
      "minimum": 1
    },
    "fajrColumn": {
      "minimum": -1
    },
    "dhuhrColumn": {
      "minimum": -1
    },
    "asrColumn": {
      "minimum": -1
    },
    "maghribColumn": {
      "minimum": -1
    },
    "ishaColumn": {
      "minimum": -1
    },
    "fajrAddedMinutes": {
      "maximum": 90,
      "minimum": 0
    },
    "dhuhrAddedMinutes": {
      "maximum": 90,
      "minimum": 0
    },
    "asrAddedMinutes": {
      "maximum": 90,
      "minimum": 0
    },
    "maghribAddedMinutes": {
      "maximum": 90,
      "minimum": 0
    },
    "ishaAddedMinutes": {
      "maximum": 90,
      "minimum": 0
    }
  },
  "UserUpdate": {
    "displayName": {
      "maxLength": 40,
      "minLength": 1
    },
    "pushToken": {
      "maxLength": 512,
      "minLength": 1
    }
  },
  "WaitlistJoin": {
    "spots": {
      "maximum": 20,
      "minimum": 1
    },
    "attendeeNote": {
      "maxLength": 120
    }
  },
  "WalkInCreate": {
    "spots": {
      "maximum": 20,
      "minimum": 1
    },
    "guestName": {
      "maxLength": 40
    }
  }
} as const;
