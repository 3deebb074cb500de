"""Reads a mosque's timetable spreadsheet and applies it to the schedule."""
